import type { RecordMetadata } from '@/domain/records/metadata';
import { toCalendarDate } from '@/utils/formatDate';
import { MS_PER_DAY } from '@/utils/units';
import { SeededRandom } from './SeededRandom';

export interface LogbookSize {
  printerCount: number;
  spoolCount: number;
  printCount: number;
  projectCount: number;
  todoCount: number;
  maintenanceCountPerPrinter: number;
  /** The prints are spread over this many days, ending now. */
  dayCount: number;
}

/** The random source and the calendar that all generated records share. */
export class GenerationContext {
  readonly random: SeededRandom;

  constructor(
    readonly size: LogbookSize,
    private readonly nowMs: number,
    seed: number,
  ) {
    this.random = new SeededRandom(seed);
  }

  /** `day` counts from now; negative is the past. */
  getInstant(day: number): string {
    return new Date(this.nowMs + day * MS_PER_DAY).toISOString();
  }

  getCalendarDate(day: number): string {
    return toCalendarDate(this.nowMs + day * MS_PER_DAY);
  }

  createMetadata(createdAt = this.getInstant(-this.size.dayCount - 1)): RecordMetadata {
    const [id, writeId] = [this.random.createId(), this.random.createId()];
    return { id, writeId, createdAt, updatedAt: createdAt, deletedAt: null };
  }
}

/** Returns `count` values built from `templates`, which repeat. `round` counts the repeats. */
export function cycleTemplates<Template, Value>(
  templates: readonly Template[],
  count: number,
  build: (template: Template, index: number, round: number) => Value,
): Value[] {
  return Array.from({ length: count }, (_, index) => {
    const template = templates[index % templates.length] as Template;
    return build(template, index, Math.floor(index / templates.length));
  });
}

export function numberName(name: string, round: number): string {
  return round === 0 ? name : `${name} ${round + 1}`;
}
