import axios, { type AxiosInstance, type AxiosResponse } from 'axios';
import type { ServerTransport } from '@/services/ServerTransport';
import { ApiError, convertToApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;
const HTTP_NO_CONTENT = 204;

export type ApiClient = AxiosInstance;

export interface ServerAddress {
  baseUrl: string;
  transport: ServerTransport;
}

interface ClientOptions {
  token?: string | null;
  /** Cancels every request of the client. */
  signal?: AbortSignal;
}

/** Returns a client whose requests reject with `ApiError`. */
export function createApiClient(
  { baseUrl, transport }: ServerAddress,
  { token, signal }: ClientOptions = {},
): ApiClient {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: transport.httpAdapter,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    signal,
  });
  client.interceptors.response.use(requireApiResponse, (error: unknown) => {
    throw convertToApiError(error);
  });
  return client;
}

/** A Wi-Fi login page answers any request with status 200 and HTML. */
function requireApiResponse(response: AxiosResponse): AxiosResponse {
  const contentType = String(response.headers['content-type']);
  if (
    response.status !== HTTP_NO_CONTENT &&
    !/^(application\/json|image\/jpeg)/.test(contentType)
  ) {
    throw new ApiError('unexpected_response', `The response has Content-Type "${contentType}".`);
  }
  return response;
}
