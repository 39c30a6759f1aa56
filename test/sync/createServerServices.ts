import type { Database } from '@/database/Database';
import { updateSyncState } from '@/database/sync/syncState';
import type { Clock } from '@/services/Clock';
import type { SyncEngine } from '@/sync/SyncEngine';
import {
  IN_MEMORY_SERVER_URL,
  type InMemoryServer,
} from '../../dev/common/inMemoryServer/InMemoryServer';
import { createTestServices } from '../createTestServices';
import { createProSession } from './TestDevice';

/** A device of fakes whose requests go to `server`. */
export function createServerServices(server: InMemoryServer, clock?: Clock) {
  return {
    ...createTestServices({ clock, apiBaseUrl: IN_MEMORY_SERVER_URL }),
    serverTransport: server,
  };
}

export function signInEngine(engine: SyncEngine, server: InMemoryServer): Promise<void> {
  const { token, accountId, email } = createProSession(server);
  return engine.signIn({ token, accountId, email });
}

/** Leaves the device as an earlier sign-in would have, for an app that is yet to start. */
export async function storeSession(
  database: Database,
  { secureStorage, serverTransport }: ReturnType<typeof createServerServices>,
): Promise<void> {
  const { token, accountId, email } = createProSession(serverTransport);
  await secureStorage.setToken(token);
  await updateSyncState(database, { accountId, accountEmail: email });
}
