import type { UseQueryResult } from '@tanstack/react-query';
import { getLimitUsage } from '@/database/limits';
import type { LimitUsage } from '@/domain/limits';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function useLimitUsage(): UseQueryResult<LimitUsage> {
  return useDatabaseQuery({ key: ['limitUsage'], read: getLimitUsage });
}
