import type { MaintenanceType } from '@/domain/records/maintenance';
import type { PrintSettings } from '@/domain/records/printJob';
import type { ProjectStatus } from '@/domain/records/project';
import type { Material } from '@/domain/records/spool';
import type { TodoStatus } from '@/domain/records/todo';

// prettier-ignore
export const PRINTERS = [
  { name: 'MK4S', model: 'Original Prusa MK4S', powerW: 95, purchasePrice: 1099, lifeHours: 6000, maintIntervalH: 300, initialHours: 640 },
  { name: 'A1 mini', model: 'Bambu Lab A1 mini', powerW: 70, purchasePrice: 199, lifeHours: 4000, maintIntervalH: 200, initialHours: null },
  { name: 'Voron 2.4', model: 'Voron 2.4 R2, 350 mm', powerW: 260, purchasePrice: 1400, lifeHours: 8000, maintIntervalH: 50, initialHours: 1210 },
] as const;

export interface SampleFilament {
  colorName: string;
  colorHexes: [string, ...string[]];
  brand: string;
  material: Material;
  materialVariant?: string;
  price: number;
  /** The stock once all sample prints are logged. */
  remainingG: number;
  archived?: boolean;
}

// prettier-ignore
export const FILAMENTS: readonly SampleFilament[] = [
  { colorName: 'Forest Green', colorHexes: ['#2E9E6B'], brand: 'Polymaker', material: 'PLA', price: 19.99, remainingG: 242 },
  { colorName: 'Signal Orange', colorHexes: ['#F26B1D'], brand: 'Prusament', material: 'PETG', price: 29.99, remainingG: 42 },
  { colorName: 'Jet Black', colorHexes: ['#111111'], brand: 'Sunlu', material: 'PLA', price: 14.5, remainingG: 90 },
  { colorName: 'Bone White', colorHexes: ['#EFEBDD'], brand: 'Bambu Lab', material: 'PLA', materialVariant: 'PLA Matte', price: 22.99, remainingG: 431 },
  { colorName: 'Cobalt', colorHexes: ['#5478F5'], brand: 'Overture', material: 'ASA', price: 26, remainingG: 364 },
  { colorName: 'Magenta', colorHexes: ['#D63D9E'], brand: 'eSun', material: 'TPU', price: 31, remainingG: 780 },
  { colorName: 'Lemon', colorHexes: ['#F7D417'], brand: 'eSun', material: 'PLA', price: 17.99, remainingG: 590 },
  { colorName: 'Jet Black', colorHexes: ['#111111'], brand: 'Sunlu', material: 'PLA', price: 14.5, remainingG: 1000 },
  { colorName: 'Jet Black', colorHexes: ['#111111'], brand: 'Sunlu', material: 'PLA', price: 14.5, remainingG: 1000 },
  { colorName: 'Galaxy Silver', colorHexes: ['#9AA0A8'], brand: 'Prusament', material: 'PLA', price: 29.99, remainingG: 0 },
  { colorName: 'Traffic Red', colorHexes: ['#E5484D'], brand: 'Extrudr', material: 'PETG', price: 27.9, remainingG: 305 },
  { colorName: 'Aurora', colorHexes: ['#14A3A0', '#7C4DCC', '#F59AC0'], brand: 'Eryone', material: 'PLA', materialVariant: 'PLA Silk', price: 24.99, remainingG: 412 },
  { colorName: 'Graphite', colorHexes: ['#3C4047'], brand: 'Bambu Lab', material: 'PETG', materialVariant: 'PETG-CF', price: 35.99, remainingG: 268 },
  { colorName: 'Terracotta', colorHexes: ['#C2643F'], brand: 'Polymaker', material: 'PLA', materialVariant: 'PLA Matte', price: 19.99, remainingG: 221 },
  { colorName: 'Sky Blue', colorHexes: ['#72BDF2'], brand: 'Elegoo', material: 'PLA', price: 13.99, remainingG: 476 },
  { colorName: 'Lavender', colorHexes: ['#A78BDA'], brand: 'Sunlu', material: 'PETG', price: 15.99, remainingG: 337 },
  { colorName: 'Natural', colorHexes: ['#E9E4D4'], brand: 'Polymaker', material: 'Nylon', price: 49, remainingG: 655 },
  { colorName: 'Steel Grey', colorHexes: ['#80858C'], brand: 'eSun', material: 'ABS', materialVariant: 'ABS+', price: 18.99, remainingG: 198 },
  { colorName: 'Old Gold', colorHexes: ['#D4A72C'], brand: 'Elegoo', material: 'PLA', materialVariant: 'PLA Silk', price: 16.99, remainingG: 384 },
  { colorName: 'Snow White', colorHexes: ['#F7F7F5'], brand: 'Sunlu', material: 'PLA', price: 14.5, remainingG: 0, archived: true },
  { colorName: 'Mint', colorHexes: ['#9BE3C1'], brand: 'Overture', material: 'PLA', price: 18.5, remainingG: 870 },
  { colorName: 'Navy', colorHexes: ['#24377A'], brand: 'Extrudr', material: 'PETG', price: 27.9, remainingG: 289 },
];

export const LOCATIONS = ['Dry box 1', 'Dry box 2', 'Shelf', null] as const;

export const MODELS = [
  { name: 'Spiral planter', grams: 142, durationMin: 320 },
  { name: 'Cable clips × 12', grams: 18.5, durationMin: 48 },
  { name: 'Dice tower', grams: 128, durationMin: 290 },
  { name: 'Articulated dragon', grams: 211, durationMin: 850 },
  { name: 'Gridfinity bins', grams: 96, durationMin: 215 },
  { name: 'Headphone stand', grams: 173, durationMin: 360 },
  { name: 'Lamp shade', grams: 88, durationMin: 252 },
  { name: 'Seed tray', grams: 92, durationMin: 190 },
  { name: 'Wall hook', grams: 24, durationMin: 65 },
  { name: 'Phone dock', grams: 54, durationMin: 135 },
  { name: 'Chess knight', grams: 22, durationMin: 95 },
  { name: 'Tealight holder', grams: 37, durationMin: 110 },
  { name: 'Drawer divider', grams: 68, durationMin: 140 },
  { name: 'Bike light mount', grams: 31, durationMin: 88 },
  { name: 'Twisted vase', grams: 79, durationMin: 205 },
  { name: 'Fan duct', grams: 16, durationMin: 72 },
  { name: 'Coaster set', grams: 64, durationMin: 150 },
  { name: 'Temperature tower', grams: 12, durationMin: 54 },
] as const;

export const TEMPERATURES: Record<Material, Pick<PrintSettings, 'nozzleC' | 'bedC'>> = {
  PLA: { nozzleC: 215, bedC: 60 },
  PETG: { nozzleC: 245, bedC: 80 },
  ABS: { nozzleC: 255, bedC: 100 },
  ASA: { nozzleC: 260, bedC: 105 },
  TPU: { nozzleC: 230, bedC: 45 },
  Nylon: { nozzleC: 275, bedC: 90 },
  PC: { nozzleC: 280, bedC: 110 },
  Other: { nozzleC: 220, bedC: 60 },
};

export const FAILURE_NOTES = [
  'A corner lifted off the bed.',
  'Layer shift about two thirds of the way up.',
  'The nozzle clogged. Dry this spool first.',
  'A support fell over.',
] as const;

export const PRINT_NOTES = [
  'Slowed the outer wall for the overhang. Came out clean.',
  'A 5 mm brim holds this one down.',
  'Three walls are enough.',
] as const;

export const MAINTENANCE_TASKS: readonly {
  type: MaintenanceType;
  cost: number | null;
  note: string | null;
}[] = [
  { type: 'cleaning', cost: null, note: 'Washed the sheet and cleared the fans.' },
  { type: 'lubrication', cost: 6.5, note: 'Rails and lead screws.' },
  { type: 'nozzleChange', cost: 18.9, note: 'Hardened 0.4 mm nozzle.' },
  { type: 'beltTension', cost: null, note: null },
  { type: 'bedLevelling', cost: null, note: null },
];

interface SampleProject {
  name: string;
  status: ProjectStatus;
  budget: number | null;
  /** Days from today; negative is the past. */
  startDay: number;
  endDay: number | null;
  notes: string | null;
}

// prettier-ignore
export const PROJECTS: readonly SampleProject[] = [
  { name: 'Spring market', status: 'active', budget: 120, startDay: -90, endDay: 60, notes: 'Planters and coasters sold best last year.' },
  { name: 'Workshop storage', status: 'active', budget: 8, startDay: -200, endDay: null, notes: null },
  { name: 'Tournament prizes', status: 'done', budget: null, startDay: -150, endDay: -70, notes: null },
];

interface SampleTodo {
  /** An entry of `MODELS`, which gives the estimates. */
  title: (typeof MODELS)[number]['name'];
  recipient: string | null;
  dueDay: number | null;
  quantity: number;
  status: TodoStatus;
  agreedPrice: number | null;
  isPaid?: boolean;
  spoolIndex?: number;
  projectIndex?: number;
}

// prettier-ignore
export const TODOS: readonly SampleTodo[] = [
  { title: 'Dice tower', recipient: 'Chess club', dueDay: 0, quantity: 2, status: 'planned', agreedPrice: 30, spoolIndex: 1 },
  { title: 'Spiral planter', recipient: null, dueDay: 12, quantity: 1, status: 'printing', agreedPrice: null, spoolIndex: 0, projectIndex: 0 },
  { title: 'Bike light mount', recipient: 'Cycling group', dueDay: -2, quantity: 4, status: 'planned', agreedPrice: 24, spoolIndex: 4 },
  { title: 'Coaster set', recipient: 'Corner café', dueDay: 4, quantity: 5, status: 'planned', agreedPrice: 45, spoolIndex: 6, projectIndex: 0 },
  { title: 'Gridfinity bins', recipient: null, dueDay: null, quantity: 6, status: 'planned', agreedPrice: null, projectIndex: 1 },
  { title: 'Articulated dragon', recipient: 'School fair', dueDay: -9, quantity: 1, status: 'delivered', agreedPrice: 28 },
  { title: 'Lamp shade', recipient: 'Bookshop', dueDay: -20, quantity: 1, status: 'delivered', agreedPrice: 35, isPaid: true },
  { title: 'Chess knight', recipient: 'Chess club', dueDay: -75, quantity: 8, status: 'delivered', agreedPrice: 60, isPaid: true, projectIndex: 2 },
  { title: 'Headphone stand', recipient: 'Radio station', dueDay: 3, quantity: 1, status: 'done', agreedPrice: 22 },
];
