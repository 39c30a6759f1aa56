const METADATA_COLUMNS = `
  id text primary key not null,
  createdAt text not null,
  updatedAt text not null,
  writeId text not null,
  deletedAt text`;

// References between records have no foreign key, because sync delivers them in any order.
const RECORD_TABLES = [
  `create table costSettings (${METADATA_COLUMNS},
    currency text not null, kwhPrice real not null, labourPerHour real not null,
    markupPct real not null, failurePct real not null)`,
  `create table printers (${METADATA_COLUMNS},
    name text not null, model text, nozzleMm real not null, powerW real not null,
    purchasePrice real, lifeHours real, maintIntervalH real, initialHours real,
    archived integer not null)`,
  `create table spools (${METADATA_COLUMNS},
    spoolNumber integer not null, brand text not null, material text not null,
    materialVariant text, colorName text not null, colorHex text not null,
    extraColorHexes text not null, netWeightG real not null, initialWeightG real not null,
    tareWeightG real, lowThresholdG real not null, price real not null, purchasedOn text,
    location text, archived integer not null, searchText text not null,
    filamentKey text not null, remainingG real not null default 0, lastUsedAt text,
    lastEntryAt text, isStockStale integer not null default 1, notes text)`,
  `create table spoolAdjustments (${METADATA_COLUMNS},
    spoolId text not null, reason text not null, at text not null, deltaG real not null,
    baselineWeightG real not null, includedPrintJobIds text not null)`,
  `create table printJobs (${METADATA_COLUMNS},
    name text not null, startedAt text not null, durationMin integer not null,
    labourDurationMin integer, printerId text not null, printerName text not null,
    projectId text, todoId text, outcome text not null, rating integer, layerMm real,
    nozzleC real, bedC real, speedMms real, infillPct real, costFilament real not null,
    costPower real not null, costWear real not null, costTotal real not null,
    suggestedPrice real not null, totalGrams real not null, searchText text not null,
    usages text not null, rates text not null, failureNote text, notes text)`,
  `create table photos (${METADATA_COLUMNS},
    printJobId text not null, remoteId text, width integer not null, height integer not null,
    sortIndex integer not null)`,
  `create table maintenances (${METADATA_COLUMNS},
    printerId text not null, date text not null, type text not null, cost real, note text,
    atPrinterHours real not null)`,
  `create table projects (${METADATA_COLUMNS},
    name text not null, startDate text, endDate text, budget real, status text not null,
    searchText text not null, notes text)`,
  `create table todos (${METADATA_COLUMNS},
    title text not null, modelRef text, recipient text, dueDate text, quantity integer not null,
    spoolId text, projectId text, status text not null, estimatedWeightG real,
    estimatedDurationMin integer, estimatedLabourDurationMin integer, agreedPrice real,
    paidOn text, searchText text not null)`,
];

const LOCAL_TABLES = [
  `create table spoolUsages (
    printJobId text not null, usageIndex integer not null, spoolId text not null,
    grams real not null, recordedAt text not null, startedAt text not null, material text not null,
    primary key (printJobId, usageIndex)) without rowid`,
  `create table printerTotals (
    printerId text not null, outcome text not null, jobCount integer not null,
    durationMin integer not null, primary key (printerId, outcome)) without rowid`,
  `create table photoFiles (
    photoId text primary key not null, uploadState text not null) without rowid`,
  `create table outbox (
    type text not null, id text not null, writeId text not null, errorCode text,
    primary key (type, id))`,
  `create table purgedRecords (
    type text not null, id text not null, createdAt text not null, updatedAt text not null,
    writeId text not null, deletedAt text not null, primary key (type, id)) without rowid`,
  `create table unreadableRecords (
    type text not null, id text not null, json text not null, primary key (type, id))`,
  `create table syncState (
    accountId text, accountEmail text, datasetId text, cursor integer not null,
    lastPulledAt text, clockOffsetMs integer not null)`,
  'insert into syncState (cursor, clockOffsetMs) values (0, 0)',
];

// A partial index covers a query on SQLite 3.28 only if it also lists `deletedAt` as a column.
const INDEXES = [
  `create index printJobsByDate on printJobs
    (startedAt, id, outcome, printerId, durationMin, totalGrams, costTotal, searchText, deletedAt)
    where deletedAt is null`,
  `create index printJobsByPrinter on printJobs
    (printerId, startedAt, id, outcome, durationMin, costTotal, deletedAt)
    where deletedAt is null`,
  `create index printJobsByProject on printJobs (projectId, startedAt, id, costTotal, deletedAt)
    where deletedAt is null and projectId is not null`,
  `create index printJobsByTodo on printJobs (todoId, startedAt, id, costTotal, deletedAt)
    where deletedAt is null and todoId is not null`,
  'create index spoolUsagesBySpool on spoolUsages (spoolId, startedAt, grams, recordedAt)',
  'create index spoolUsagesByDate on spoolUsages (startedAt, spoolId, material, grams)',
  'create index spoolAdjustmentsBySpool on spoolAdjustments (spoolId, at, id)',
  `create index spoolsByStock on spools
    (archived, remainingG, spoolNumber, id, lowThresholdG, deletedAt) where deletedAt is null`,
  `create index lowSpools on spools (archived, remainingG, lowThresholdG, deletedAt)
    where deletedAt is null and remainingG <= lowThresholdG`,
  `create index spoolsByRecentUse on spools
    (archived, coalesce(lastUsedAt, createdAt) desc, spoolNumber, id, remainingG, lowThresholdG)
    where deletedAt is null`,
  'create index spoolsByColor on spools (archived, searchText, id) where deletedAt is null',
  `create index spoolsByBrand on spools (archived, filamentKey, spoolNumber, id)
    where deletedAt is null`,
  'create index spoolsByTabAndNumber on spools (archived, spoolNumber, id) where deletedAt is null',
  'create index spoolsByFilament on spools (filamentKey, spoolNumber, id) where deletedAt is null',
  `create index fullSpools on spools (filamentKey, archived, id, remainingG, netWeightG, deletedAt)
    where deletedAt is null and remainingG >= netWeightG`,
  'create index spoolsByNumber on spools (spoolNumber, id) where deletedAt is null',
  'create index staleSpools on spools (isStockStale) where isStockStale = 1',
  'create index photosByPrintJob on photos (printJobId, sortIndex, id)',
  'create index maintenancesByPrinter on maintenances (printerId, date, atPrinterHours)',
  `create index todosByPayment on todos (paidOn, agreedPrice, status, deletedAt)
    where deletedAt is null`,
  // The expressions repeat LIST_ORDER in listTodos.ts.
  `create index todosInListOrder on todos (
    case status when 'done' then 1 when 'delivered' then 2 when 'cancelled' then 3 else 0 end,
    case when status in ('planned', 'printing') then coalesce(dueDate, '9999') || createdAt end,
    coalesce(dueDate, createdAt) desc, id) where deletedAt is null`,
  'create index todosByProject on todos (projectId) where deletedAt is null',
];

function buildStaleMark(spoolId: string): string {
  return `update spools set isStockStale = 1 where id = ${spoolId} and isStockStale = 0;`;
}

// An upsert here would bring back the statement journal that `insertRows` avoids.
const ADD_TO_TOTALS = `
  insert into printerTotals select new.printerId, new.outcome, 0, 0
  where new.deletedAt is null and not exists (
    select 1 from printerTotals where printerId = new.printerId and outcome = new.outcome);
  update printerTotals set jobCount = jobCount + 1, durationMin = durationMin + new.durationMin
  where printerId = new.printerId and outcome = new.outcome and new.deletedAt is null;`;

const REMOVE_FROM_TOTALS = `
  update printerTotals set jobCount = jobCount - 1, durationMin = durationMin - old.durationMin
  where printerId = old.printerId and outcome = old.outcome and old.deletedAt is null;`;

const REMOVE_USAGES = 'delete from spoolUsages where printJobId = old.id;';

// Triggers keep the caches right for every writer, at no extra call across the phone's bridge.
const TRIGGERS = [
  `create trigger printJobInserted after insert on printJobs begin ${ADD_TO_TOTALS} end`,
  `create trigger printJobUpdated after update on printJobs
    begin ${REMOVE_FROM_TOTALS} ${ADD_TO_TOTALS} ${REMOVE_USAGES} end`,
  `create trigger printJobDeleted after delete on printJobs
    begin ${REMOVE_FROM_TOTALS} ${REMOVE_USAGES} end`,
  `create trigger usageInserted after insert on spoolUsages
    begin ${buildStaleMark('new.spoolId')} end`,
  `create trigger usageDeleted after delete on spoolUsages
    begin ${buildStaleMark('old.spoolId')} end`,
  `create trigger adjustmentInserted after insert on spoolAdjustments
    begin ${buildStaleMark('new.spoolId')} end`,
  `create trigger adjustmentUpdated after update on spoolAdjustments
    begin ${buildStaleMark('old.spoolId')} ${buildStaleMark('new.spoolId')} end`,
  `create trigger adjustmentDeleted after delete on spoolAdjustments
    begin ${buildStaleMark('old.spoolId')} end`,
  `create trigger spoolUpdated after update of initialWeightG on spools
    when old.initialWeightG <> new.initialWeightG begin ${buildStaleMark('new.id')} end`,
];

const TABLE_NAMES_BY_TYPE = {
  costSettings: 'costSettings',
  printer: 'printers',
  spool: 'spools',
  spoolAdjustment: 'spoolAdjustments',
  printJob: 'printJobs',
  photo: 'photos',
  maintenance: 'maintenances',
  project: 'projects',
  todo: 'todos',
};

// The trigger keeps a record in its own table or in `purgedRecords`, never in both.
const PURGE_SUPPORT = Object.entries(TABLE_NAMES_BY_TYPE).flatMap(([type, tableName]) => [
  `create index ${type}Tombstones on ${tableName} (deletedAt) where deletedAt is not null`,
  `create trigger ${type}Reinserted after insert on ${tableName}
    begin delete from purgedRecords where type = '${type}' and id = new.id; end`,
]);

export const VERSION_1 = [
  ...RECORD_TABLES,
  ...LOCAL_TABLES,
  ...INDEXES,
  ...TRIGGERS,
  ...PURGE_SUPPORT,
];
