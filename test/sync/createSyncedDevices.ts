import { AxiosError } from 'axios';
import { InMemoryServer } from '../../dev/common/inMemoryServer/InMemoryServer';
import { seedPrinter, seedPrintJob, seedSpool } from '../factories';
import { FakeClock } from '../fakes/FakeClock';
import { createProSession, TestDevice, type RequestInterceptor } from './TestDevice';

/** Returns two devices that share a printer, a 1000 g spool and a print that used 50 g of it. */
export async function createSyncedDevices() {
  const clock = new FakeClock();
  const server = new InMemoryServer(clock);
  const { account } = createProSession(server);
  const phone = await TestDevice.create(server, clock);
  const desktop = await TestDevice.create(server, clock);

  const printer = await seedPrinter(phone.database);
  const spool = await seedSpool(phone.database);
  const printJob = await seedPrintJob(phone.database, { printer, spool, grams: 50 });
  await syncInOrder(phone, desktop);
  clock.advanceTime(1000);
  return { clock, server, account, phone, desktop, printer, spool, printJob };
}

export async function syncInOrder(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) {
    await device.sync();
  }
}

/** Loses the requests whose route starts with `routePrefix`. */
export function dropRequests(routePrefix: string): RequestInterceptor {
  return (route, send) =>
    route.startsWith(routePrefix) ? Promise.reject(new AxiosError('Network Error')) : send();
}

/** Delivers the requests whose route starts with `routePrefix`, and loses their responses. */
export function dropResponses(routePrefix: string): RequestInterceptor {
  return async (route, send) => {
    const response = await send();
    return dropRequests(routePrefix)(route, async () => response);
  };
}

/** Runs `action` once, while the first request whose route starts with `routePrefix` is in flight. */
export function runDuringRequest(
  routePrefix: string,
  action: () => Promise<unknown>,
): RequestInterceptor {
  let hasRun = false;
  return async (route, send) => {
    if (!hasRun && route.startsWith(routePrefix)) {
      hasRun = true;
      await action();
    }
    return send();
  };
}
