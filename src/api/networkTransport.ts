import { io } from 'socket.io-client';
import type { ServerTransport } from '@/services/ServerTransport';

const MAX_RECONNECTION_DELAY_MS = 30_000;

export const networkTransport: ServerTransport = {
  connectLiveUpdates({ baseUrl, token, onChange }) {
    // Socket.IO would read the address's path as a namespace.
    const origin = baseUrl.split('/', 3).join('/');
    const socket = io(origin, {
      path: `${baseUrl.slice(origin.length)}/socket.io`,
      // Long polling would need sticky sessions on the server.
      transports: ['websocket'],
      auth: { token },
      reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
      forceNew: true,
    });
    // Events are not replayed, so each connection may follow a missed one.
    socket.on('connect', onChange);
    socket.on('changed', onChange);
    return { isActive: () => socket.active, close: () => socket.close() };
  },
};
