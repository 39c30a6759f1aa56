import type { AxiosAdapter } from 'axios';

export interface LiveUpdateOptions {
  baseUrl: string;
  token: string;
  /** Called when another device has changed something, and at each connection. */
  onChange: () => void;
}

export interface LiveUpdateConnection {
  /** False once the server has refused the connection, which then does not reconnect. */
  isActive(): boolean;
  close(): void;
}

export interface ServerTransport {
  /** Replaces axios's adapter for the platform. */
  httpAdapter?: AxiosAdapter;
  connectLiveUpdates(options: LiveUpdateOptions): LiveUpdateConnection;
}
