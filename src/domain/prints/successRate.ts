import type { Outcome } from '@/domain/records/printJob';

export type OutcomeCounts = Record<Outcome, number>;

export function countJobs({ success, partial, failed }: OutcomeCounts): number {
  return success + partial + failed;
}

/** Returns the share of successful jobs from 0 to 1, or null when there are no jobs. */
export function calculateSuccessRate(counts: OutcomeCounts): number | null {
  const jobCount = countJobs(counts);
  return jobCount === 0 ? null : counts.success / jobCount;
}
