import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig as RequestConfig,
} from 'axios';
import { strToU8 } from 'fflate';
import { systemClock, type Clock } from '@/services/Clock';
import type {
  LiveUpdateConnection,
  LiveUpdateOptions,
  ServerTransport,
} from '@/services/ServerTransport';
import { InMemoryAccounts } from './InMemoryAccounts';
import { RouteError } from './RouteError';
import { ROUTES, type RouteResult } from './routes';

/** The `apiBaseUrl` to pass beside an `InMemoryServer`. No request is ever sent to it. */
export const IN_MEMORY_SERVER_URL = 'https://in-memory.invalid';

const MEDIA_PATH_PATTERN = /^\/media\/(.+)$/;

function getToken(config: RequestConfig): string {
  return String(config.headers.Authorization ?? '').replace('Bearer ', '');
}

function getInput({ data, params }: RequestConfig): unknown {
  if (data === undefined) {
    return params;
  }
  return typeof data === 'string' ? JSON.parse(data) : new Uint8Array(data);
}

/** The sync server's routes behind an axios adapter, so the app's real client code calls them. */
export class InMemoryServer implements ServerTransport {
  /** Each request takes this long. Beyond the client's timeout, it times out. */
  delayMs = 0;
  /** While set, no request arrives. */
  isOffline = false;
  /** While set, every request with a token gets status 401. */
  isUnauthorized = false;
  pullPageSize = 1000;
  readonly accounts: InMemoryAccounts;
  /** The route of every request that arrived, for example `GET /sync/pull`. */
  readonly requestLog: string[] = [];
  private readonly connections = new Set<LiveUpdateOptions>();

  constructor(private readonly clock: Clock = systemClock) {
    this.accounts = new InMemoryAccounts(clock);
  }

  readonly httpAdapter: AxiosAdapter = async config => {
    if (this.isOffline) {
      throw new AxiosError('isOffline is set.', AxiosError.ERR_NETWORK, config);
    }
    if (this.delayMs > 0) {
      await this.waitForDelay(config);
    }
    try {
      return this.buildResponse(config, 200, this.handleRequest(config));
    } catch (error) {
      if (!(error instanceof RouteError)) {
        throw error;
      }
      const { status, code, message, datasetId } = error;
      const response = this.buildResponse(config, status, { code, message, datasetId });
      throw new AxiosError(message, AxiosError.ERR_BAD_REQUEST, config, null, response);
    }
  };

  connectLiveUpdates(connection: LiveUpdateOptions): LiveUpdateConnection {
    this.connections.add(connection);
    connection.onChange();
    return {
      isActive: () => this.connections.has(connection),
      close: () => this.connections.delete(connection),
    };
  }

  private waitForDelay(config: RequestConfig): Promise<void> {
    const timeoutMs = config.timeout || Infinity;
    return new Promise((resolve, reject) => {
      function abortRequest(): void {
        clearTimeout(timer);
        reject(new AxiosError('The request was aborted.', AxiosError.ECONNABORTED, config));
      }

      const timer =
        this.delayMs < timeoutMs
          ? setTimeout(resolve, this.delayMs)
          : setTimeout(abortRequest, timeoutMs);
      config.signal?.addEventListener?.('abort', abortRequest);
    });
  }

  private handleRequest(config: RequestConfig): RouteResult {
    const { accounts, pullPageSize } = this;
    const { method = 'get', url = '' } = config;
    const route = `${method.toUpperCase()} ${url.replace(MEDIA_PATH_PATTERN, '/media')}`;
    const token = getToken(config);
    this.requestLog.push(route);

    const handleRoute = ROUTES[route];
    if (handleRoute === undefined) {
      throw new RouteError(404, 'not_found');
    }
    if (this.isUnauthorized && token !== '') {
      throw new RouteError(401, 'unauthorized');
    }
    const mediaId = MEDIA_PATH_PATTERN.exec(url)?.[1] ?? '';
    const result = handleRoute({ accounts, pullPageSize, token, mediaId, input: getInput(config) });
    if (route === 'POST /sync/push') {
      this.notifyOtherDevices(token);
    }
    return result;
  }

  private notifyOtherDevices(senderToken: string): void {
    const { tokens } = this.accounts.authenticateToken(senderToken);
    [...this.connections]
      .filter(({ token }) => token !== senderToken && tokens.has(token))
      .forEach(connection => connection.onChange());
  }

  private buildResponse(config: RequestConfig, status: number, body: RouteResult): AxiosResponse {
    const response = { config, status, statusText: '' };
    if (body === null) {
      return { ...response, status: 204, headers: {}, data: '' };
    }
    if (body instanceof Uint8Array) {
      return { ...response, headers: { 'content-type': 'image/jpeg' }, data: body.slice().buffer };
    }
    const serverTime = new Date(this.clock.getTime()).toISOString();
    const json = JSON.stringify({ ...body, serverTime });
    const data = config.responseType === 'arraybuffer' ? strToU8(json) : json;
    return { ...response, headers: { 'content-type': 'application/json' }, data };
  }
}
