import { getCostSettings } from '@/database/costSettings';
import type { Database } from '@/database/Database';
import { createPrintJob, type PrintJobInput } from '@/database/printJobs/writePrintJobs';
import { createRecord } from '@/database/records/writeRecords';
import { getNextSpoolNumber } from '@/database/spools/readSpools';
import { buildPrintRates } from '@/domain/cost';
import { DEFAULT_COST_SETTINGS } from '@/domain/records/costSettings';
import type { Maintenance, MaintenanceFields } from '@/domain/records/maintenance';
import type { Printer, PrinterFields } from '@/domain/records/printer';
import type { PrintJob } from '@/domain/records/printJob';
import type { Project, ProjectFields } from '@/domain/records/project';
import type { Spool, SpoolFields } from '@/domain/records/spool';
import type { Todo, TodoFields } from '@/domain/records/todo';
import { buildSpoolSnapshot } from '@/domain/spools/spoolLabel';

function buildPrinterFields(overrides: Partial<PrinterFields> = {}): PrinterFields {
  return {
    name: 'MK4S',
    model: null,
    nozzleMm: 0.4,
    powerW: 0,
    purchasePrice: null,
    lifeHours: null,
    maintIntervalH: null,
    initialHours: null,
    archived: false,
    ...overrides,
  };
}

/** A 1000 g spool that cost 20. */
export function buildSpoolFields(overrides: Partial<SpoolFields> = {}): SpoolFields {
  return {
    spoolNumber: 1,
    brand: 'Polymaker',
    material: 'PLA',
    materialVariant: null,
    colorName: 'Forest Green',
    colorHex: '#2E9E5B',
    extraColorHexes: [],
    netWeightG: 1000,
    initialWeightG: 1000,
    tareWeightG: null,
    lowThresholdG: 150,
    price: 20,
    purchasedOn: null,
    location: null,
    notes: null,
    archived: false,
    ...overrides,
  };
}

export function buildProjectFields(overrides: Partial<ProjectFields> = {}): ProjectFields {
  return {
    name: 'Spring market',
    startDate: null,
    endDate: null,
    budget: null,
    status: 'active',
    notes: null,
    ...overrides,
  };
}

export function buildTodoFields(overrides: Partial<TodoFields> = {}): TodoFields {
  return {
    title: 'Dice tower',
    modelRef: null,
    recipient: null,
    dueDate: null,
    quantity: 1,
    spoolId: null,
    projectId: null,
    status: 'planned',
    estimatedWeightG: null,
    estimatedDurationMin: null,
    estimatedLabourDurationMin: null,
    agreedPrice: null,
    paidOn: null,
    ...overrides,
  };
}

export type PrintJobOptions = Partial<PrintJobInput> & {
  printer: Printer;
  spool: Spool;
  grams?: number;
};

/** A successful one-hour print that uses 50 g of `spool`. */
export function buildPrintJobInput(options: PrintJobOptions): PrintJobInput {
  const { printer, spool, grams = 50, ...overrides } = options;
  return {
    name: 'Spiral planter',
    startedAt: new Date().toISOString(),
    durationMin: 60,
    labourDurationMin: null,
    printerId: printer.id,
    printerName: printer.name,
    projectId: null,
    todoId: null,
    outcome: 'success',
    failureNote: null,
    rating: null,
    notes: null,
    layerMm: null,
    nozzleC: null,
    bedC: null,
    speedMms: null,
    infillPct: null,
    usages: [{ ...buildSpoolSnapshot(spool), grams }],
    rates: buildPrintRates(printer, DEFAULT_COST_SETTINGS),
    ...overrides,
  };
}

export function seedPrinter(
  database: Database,
  overrides?: Partial<PrinterFields>,
): Promise<Printer> {
  return createRecord(database, 'printer', buildPrinterFields(overrides));
}

export async function seedSpool(
  database: Database,
  overrides?: Partial<SpoolFields>,
): Promise<Spool> {
  const spoolNumber = await getNextSpoolNumber(database);
  return createRecord(database, 'spool', buildSpoolFields({ spoolNumber, ...overrides }));
}

export async function seedPrintJob(
  database: Database,
  options: PrintJobOptions,
): Promise<PrintJob> {
  const rates = buildPrintRates(options.printer, await getCostSettings(database));
  return createPrintJob(database, buildPrintJobInput({ rates, ...options }));
}

export function seedProject(
  database: Database,
  overrides?: Partial<ProjectFields>,
): Promise<Project> {
  return createRecord(database, 'project', buildProjectFields(overrides));
}

export function seedTodo(database: Database, overrides?: Partial<TodoFields>): Promise<Todo> {
  return createRecord(database, 'todo', buildTodoFields(overrides));
}

export function seedMaintenance(
  database: Database,
  fields: Partial<MaintenanceFields> & { printerId: string },
): Promise<Maintenance> {
  return createRecord(database, 'maintenance', {
    date: '2027-01-05',
    type: 'cleaning',
    cost: null,
    note: null,
    atPrinterHours: 0,
    ...fields,
  });
}
