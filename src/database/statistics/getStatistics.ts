import type { DatabaseReader } from '@/database/Database';
import { getTodoCounts } from '@/database/todos/listTodos';
import { selectCommissions } from '@/database/todos/selectCommissions';
import {
  getPeriodRange,
  splitIntoBuckets,
  type Bucket,
  type DateRange,
  type Period,
} from '@/domain/statistics/periods';
import type { OutcomeTotals } from '@/domain/statistics/printTotals';
import { calculateCommissionTotals, type CommissionTotals } from '@/domain/todos/commission';
import {
  getPrintDateRange,
  listBucketTotals,
  listMaterialTotals,
  listPrinterTotals,
  type MaterialTotal,
  type PrinterTotals,
} from './queryPrintTotals';

export interface BucketStatistics extends Bucket {
  outcomeTotals: OutcomeTotals[];
}

export interface IncomeStatistics {
  /** The commissions that were paid in the period, with all their prints. */
  paid: CommissionTotals;
  /** What is owed now, whatever the period. */
  unpaidAmount: number;
}

export interface Statistics {
  /** False if the logbook has no print in any period. */
  hasAnyPrint: boolean;
  /** Null for all time. */
  range: DateRange | null;
  outcomeTotals: OutcomeTotals[];
  buckets: BucketStatistics[];
  materials: MaterialTotal[];
  printers: PrinterTotals[];
  income: IncomeStatistics;
}

/** Returns the figures of `period` as of the local date `today`, in six statements. */
export async function getStatistics(
  reader: DatabaseReader,
  period: Period,
  today: string,
): Promise<Statistics> {
  const range = getPeriodRange(period, today);
  const printDateRange = await getPrintDateRange(reader);
  const chartRange = range ?? printDateRange ?? { fromDate: today, toDate: today };
  const buckets = splitIntoBuckets(chartRange);
  const [bucketTotals, printers, materials, income] = await Promise.all([
    listBucketTotals(reader, buckets),
    listPrinterTotals(reader, chartRange),
    listMaterialTotals(reader, chartRange),
    getIncome(reader, range),
  ]);

  return {
    hasAnyPrint: printDateRange !== null,
    range,
    outcomeTotals: bucketTotals,
    buckets: buckets.map((bucket, index) => ({
      ...bucket,
      outcomeTotals: bucketTotals.filter(row => row.bucketIndex === index),
    })),
    materials,
    printers,
    income,
  };
}

async function getIncome(
  reader: DatabaseReader,
  range: DateRange | null,
): Promise<IncomeStatistics> {
  const paidQuery = selectCommissions(reader).where('paidOn', 'is not', null);
  const [paid, { unpaidAmount }] = await Promise.all([
    (range === null
      ? paidQuery
      : paidQuery.where('paidOn', '>=', range.fromDate).where('paidOn', '<=', range.toDate)
    ).execute(),
    getTodoCounts(reader),
  ]);
  return { paid: calculateCommissionTotals(paid), unpaidAmount };
}
