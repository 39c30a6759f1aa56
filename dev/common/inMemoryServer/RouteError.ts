import type { Schemas } from '@/api/types';

/** An error response of the in-memory server. */
export class RouteError extends Error {
  constructor(
    readonly status: number,
    readonly code: Schemas['ErrorResponse']['code'],
    readonly datasetId: string | null = null,
  ) {
    super(`The request failed with code "${code}".`);
  }
}
