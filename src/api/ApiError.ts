import { isAxiosError, type AxiosResponse } from 'axios';
import { strFromU8 } from 'fflate';
import type { Schemas } from './types';

/** `no_response` is a network failure or a timeout. `unexpected_response` is not from the API. */
export type ApiErrorCode = Schemas['ErrorResponse']['code'] | 'no_response' | 'unexpected_response';

const HTTP_TOO_MANY_REQUESTS = 429;
const HTTP_FIRST_SERVER_ERROR = 500;

interface ApiErrorDetails {
  status?: number;
  datasetId?: string | null;
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }

  /** True if the same request may succeed later. */
  get isTransient(): boolean {
    const { status } = this.details;
    return (
      status === undefined || status === HTTP_TOO_MANY_REQUESTS || status >= HTTP_FIRST_SERVER_ERROR
    );
  }
}

export function getApiErrorCode(error: unknown): ApiErrorCode | null {
  return error instanceof ApiError ? error.code : null;
}

export function convertToApiError(error: unknown): ApiError {
  const response = isAxiosError(error) ? error.response : undefined;
  if (response === undefined) {
    return new ApiError('no_response', String(error));
  }
  const body = readErrorBody(response);
  return new ApiError(body?.code ?? 'unexpected_response', body?.message ?? String(error), {
    status: response.status,
    datasetId: body?.datasetId,
    retryAfterSeconds: Number(response.headers['retry-after']) || undefined,
  });
}

function readErrorBody({ config, data }: AxiosResponse): Partial<Schemas['ErrorResponse']> | null {
  if (config.responseType !== 'arraybuffer') {
    return data;
  }
  try {
    return JSON.parse(strFromU8(new Uint8Array(data)));
  } catch {
    return null;
  }
}
