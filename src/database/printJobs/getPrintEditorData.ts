import type { DatabaseReader } from '@/database/Database';
import { listPrintPhotos } from '@/database/photos/readPhotos';
import { getLastUsedPrinter } from '@/database/printers/getLastUsedPrinter';
import { getLiveRecord } from '@/database/records/readRecords';
import {
  applyTodoToDraft,
  BLANK_USAGE,
  buildBlankDraft,
  buildDuplicateDraft,
  listSpoolIds,
  type PrintDraft,
} from '@/domain/prints/printDraft';
import type { StockReturn } from '@/domain/prints/printStock';
import type { PrintJob } from '@/domain/records/printJob';
import { getPrintDetail } from './getPrintDetail';
import { getPrintLinks, type PrintLinks } from './getPrintLinks';
import { listStockReturns } from './listStockReturns';
import type { DraftPhoto } from './writePrintPhotos';

/** `printJobId` edits that print. Each other id pre-fills a new one. */
export interface PrintEditorRequest {
  printJobId?: string;
  duplicateOfId?: string;
  todoId?: string;
  spoolId?: string;
  printerId?: string;
  projectId?: string;
}

export interface PrintEditorData {
  draft: PrintDraft;
  /** Null for a new print. */
  storedPrint: PrintJob | null;
  photos: DraftPhoto[];
  stockReturns: StockReturn[];
  /** The records that `draft` refers to, so that the editor names them from its first render. */
  links: PrintLinks;
}

/** Returns null if the print to edit or duplicate no longer exists. */
export async function getPrintEditorData(
  reader: DatabaseReader,
  request: PrintEditorRequest,
  now: string,
): Promise<PrintEditorData | null> {
  if (request.printJobId !== undefined) {
    return getStoredPrintData(reader, request.printJobId);
  }
  if (request.duplicateOfId !== undefined) {
    return getDuplicateData(reader, request.duplicateOfId, now);
  }
  const draft = await getNewDraft(reader, request, now);
  return buildNewPrintData(draft, await getDraftLinks(reader, draft));
}

function buildNewPrintData(draft: PrintDraft, links: PrintLinks): PrintEditorData {
  return { draft, links, storedPrint: null, photos: [], stockReturns: [] };
}

function getDraftLinks(reader: DatabaseReader, draft: PrintDraft): Promise<PrintLinks> {
  return getPrintLinks(reader, { ...draft, spoolIds: listSpoolIds(draft.usages) });
}

async function getStoredPrintData(
  reader: DatabaseReader,
  id: string,
): Promise<PrintEditorData | null> {
  const printJob = await getLiveRecord(reader, 'printJob', id);
  if (printJob === null) {
    return null;
  }
  const [photos, stockReturns, links] = await Promise.all([
    listPrintPhotos(reader, id),
    listStockReturns(reader, printJob),
    getDraftLinks(reader, printJob),
  ]);
  return { draft: printJob, storedPrint: printJob, photos, stockReturns, links };
}

async function getDuplicateData(
  reader: DatabaseReader,
  sourceId: string,
  now: string,
): Promise<PrintEditorData | null> {
  const source = await getPrintDetail(reader, sourceId);
  if (source === null) {
    return null;
  }
  const { printJob, project } = source;
  const printer = source.printer?.archived ? null : source.printer;
  const spools = source.spools.filter(spool => !spool.archived);
  const spoolIds = spools.map(spool => spool.id);
  const draft = {
    ...buildDuplicateDraft(printJob, spoolIds, now),
    printerId: printer?.id ?? null,
    projectId: project?.id ?? null,
  };
  return buildNewPrintData(draft, { printer, project, todo: null, spools });
}

async function getNewDraft(
  reader: DatabaseReader,
  request: PrintEditorRequest,
  now: string,
): Promise<PrintDraft> {
  const todo = request.todoId ? await getLiveRecord(reader, 'todo', request.todoId) : null;
  const requestedSpoolId = request.spoolId ?? todo?.spoolId;
  const links = await getPrintLinks(reader, {
    printerId: request.printerId,
    projectId: request.projectId ?? todo?.projectId,
    spoolIds: requestedSpoolId ? [requestedSpoolId] : [],
  });
  const printerId = (links.printer ?? (await getLastUsedPrinter(reader)))?.id ?? null;
  const spoolIds = requestedSpoolId
    ? links.spools.filter(spool => !spool.archived).map(spool => spool.id)
    : await listDefaultSpoolIds(reader, printerId);

  const draft: PrintDraft = {
    ...buildBlankDraft(now),
    printerId,
    projectId: links.project?.id ?? null,
    hasDefaultSpools: !requestedSpoolId,
    usages:
      spoolIds.length > 0 ? spoolIds.map(spoolId => ({ spoolId, grams: null })) : [BLANK_USAGE],
  };
  return todo ? applyTodoToDraft(draft, todo) : draft;
}

/** Returns the spools in stock from the printer's last print, or else the only spool in stock. */
export async function listDefaultSpoolIds(
  { sql }: DatabaseReader,
  printerId: string | null,
): Promise<string[]> {
  const spoolsInStock = sql
    .selectFrom('spools')
    .select('id')
    .where('deletedAt', 'is', null)
    .where('archived', '=', 0)
    .where('remainingG', '>', 0);
  const lastPrintId = sql
    .selectFrom('printJobs')
    .select('id')
    .where('printerId', '=', printerId ?? '')
    .where('deletedAt', 'is', null)
    .orderBy('startedAt', 'desc')
    .limit(1);
  const lastUsedIds = sql
    .selectFrom('spoolUsages')
    .select('spoolId')
    .where('printJobId', '=', lastPrintId);

  const lastSpools = await spoolsInStock
    .where('id', 'in', lastUsedIds)
    .orderBy('spoolNumber')
    .execute();
  if (lastSpools.length > 0) {
    return lastSpools.map(spool => spool.id);
  }
  const firstSpools = await spoolsInStock.limit(2).execute();
  return firstSpools.length === 1 ? firstSpools.map(spool => spool.id) : [];
}
