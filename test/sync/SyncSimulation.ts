import { AxiosError } from 'axios';
import { updatePrintJob } from '@/database/printJobs/writePrintJobs';
import { getRecordOrThrow, getRecords } from '@/database/records/readRecords';
import { deleteRecord, updateRecord } from '@/database/records/writeRecords';
import { adjustSpoolWeight } from '@/database/spools/writeSpools';
import { isNewerVersion } from '@/domain/records/metadata';
import type { PrintJob } from '@/domain/records/printJob';
import { buildSpoolSnapshot } from '@/domain/spools/spoolLabel';
import { sumGrams } from '@/domain/spools/stock';
import { MS_PER_DAY } from '@/utils/units';
import type { InMemoryDataset } from '../../dev/common/inMemoryServer/InMemoryDataset';
import { seedPrintJob, seedSpool } from '../factories';
import { createSyncedDevices, runDuringRequest, syncInOrder } from './createSyncedDevices';
import type { SimulationStep, SyncFault } from './simulationSteps';
import { TestDevice, type RequestInterceptor } from './TestDevice';

type SimulationSetup = Awaited<ReturnType<typeof createSetup>>;

const INJECTED_ERROR_PATTERN = /Injected fault|disk I\/O error/;

/** Prints use `spool`, whose stock is predictable. `weighedSpool` is weighed, edited and deleted. */
async function createSetup() {
  const { phone, desktop, ...shared } = await createSyncedDevices();
  const tablet = await TestDevice.create(shared.server, shared.clock);
  const weighedSpool = await seedSpool(phone.database);
  const devices = [phone, desktop, tablet];
  await syncInOrder(...devices);
  shared.server.pullPageSize = 2;
  return { ...shared, devices, weighedSpool };
}

/** Drives three devices, and predicts their final state from the writes alone. */
export class SyncSimulation {
  /** The greatest version that any device wrote, for each print. */
  private readonly winningPrints = new Map<string, PrintJob>();
  private readonly deletedPrintIds = new Set<string>();
  private readonly printIdsByPhotoId = new Map<string, string>();
  private backup: InMemoryDataset;

  private constructor(private readonly setup: SimulationSetup) {
    this.winningPrints.set(setup.printJob.id, setup.printJob);
    this.backup = setup.account.dataset.createBackup();
  }

  /** Applies `history`, lets every device sync, and signs in one more device, which is empty. */
  static async run(history: SimulationStep[]): Promise<SyncSimulation> {
    const simulation = new SyncSimulation(await createSetup());
    const { clock, server, devices } = simulation.setup;
    for (const step of history) {
      clock.advanceTime(1000);
      await simulation.applyStep(step);
    }
    devices.push(await TestDevice.create(server, clock));
    // A revived parent takes one round to arrive, and the children that it brings back another.
    await syncInOrder(...devices, ...devices, ...devices);
    return simulation;
  }

  /** Photos of a print that was ever deleted may be gone, so only the others are required. */
  getExpectedState() {
    const prints = [...this.winningPrints.values()].filter(({ deletedAt }) => deletedAt === null);
    return {
      printWriteIds: prints.map(({ writeId }) => writeId).sort(),
      remainingG: 1000 - sumGrams(prints.flatMap(({ usages }) => usages)),
      photoFileIds: expect.arrayContaining(
        [...this.printIdsByPhotoId]
          .filter(([, printJobId]) => !this.deletedPrintIds.has(printJobId))
          .map(([photoId]) => photoId),
      ),
      pendingCount: 0,
    };
  }

  /** Returns what the user sees on each device, and the files and outbox behind it. */
  readDeviceStates() {
    return Promise.all(
      this.setup.devices.map(async device => {
        const { sql } = device.database;
        const prints = sql.selectFrom('printJobs').where('deletedAt', 'is', null);
        const spools = sql.selectFrom('spools').where('deletedAt', 'is', null);
        const photos = sql
          .selectFrom('photos')
          .where('printJobId', 'in', prints.select('id'))
          .where('deletedAt', 'is', null);
        const printRows = await prints.selectAll().orderBy('writeId').execute();
        return {
          visibleRows: [
            printRows,
            await spools.selectAll().orderBy('id').execute(),
            await photos.selectAll().orderBy('id').execute(),
          ],
          printWriteIds: printRows.map(({ writeId }) => writeId),
          remainingG: await device.getRemainingWeight(this.setup.spool.id),
          photoFileIds: await device.photoStorage.listPhotoIds(),
          pendingCount: (await device.getCounts()).pendingCount,
        };
      }),
    );
  }

  private async applyStep({ deviceIndex, action }: SimulationStep): Promise<unknown> {
    const { account, devices, printer, spool, weighedSpool } = this.setup;
    const device = devices[deviceIndex] as TestDevice;
    const { database } = device;
    const hasWeighedSpool = (await device.getRemainingWeight(weighedSpool.id)) !== undefined;

    switch (action.kind) {
      case 'logPrint': {
        const printJob = await seedPrintJob(database, { printer, spool, grams: action.grams });
        return this.winningPrints.set(printJob.id, printJob);
      }
      case 'editPrint':
        return this.editPrint(device, action.printIndex, action.grams);
      case 'deletePrint':
        return this.changePrint(device, action.printIndex, async id => {
          await deleteRecord(database, 'printJob', id);
          this.deletedPrintIds.add(id);
        });
      case 'addPhoto':
        return this.changePrint(device, action.printIndex, async id =>
          this.printIdsByPhotoId.set(await device.addPhoto(id), id),
        );
      case 'weighSpool': {
        const weighIn = { remainingG: action.grams, reason: 'weighed' } as const;
        return hasWeighedSpool && adjustSpoolWeight(database, weighedSpool.id, weighIn);
      }
      case 'editSpool':
        return hasWeighedSpool && updateRecord(database, 'spool', weighedSpool.id, { price: 25 });
      case 'deleteSpool':
        return hasWeighedSpool && deleteRecord(database, 'spool', weighedSpool.id);
      case 'skewClock':
        return (device.clockSkewMs = action.skewMs);
      case 'wait40Days':
        this.setup.clock.advanceTime(40 * MS_PER_DAY);
        account.dataset.purgeTombstones();
        return device.launch();
      case 'backUpServer':
        return (this.backup = account.dataset.createBackup());
      case 'restoreServer':
        return (account.dataset = this.backup.createBackup());
      case 'sync':
        return action.fault ? this.syncWithFault(device, action.fault) : device.sync();
    }
  }

  private editPrint(device: TestDevice, printIndex: number, grams: number): Promise<void> {
    const usages = [{ ...buildSpoolSnapshot(this.setup.spool), grams }];
    return this.changePrint(device, printIndex, id =>
      updatePrintJob(device.database, id, { usages }),
    );
  }

  /** Applies `change` to one of the prints that are live on `device`, if there is any. */
  private async changePrint(
    { database }: TestDevice,
    printIndex: number,
    change: (printJobId: string) => Promise<unknown>,
  ): Promise<void> {
    const knownIds = [...this.winningPrints.keys()];
    const stored = await getRecords(database, 'printJob', knownIds);
    const liveIds = knownIds.filter(id => stored.some(row => row.id === id && !row.deletedAt));
    const id = liveIds[printIndex % liveIds.length];
    if (id === undefined) {
      return;
    }
    await change(id);
    const written = await getRecordOrThrow(database, 'printJob', id);
    if (isNewerVersion(written, this.winningPrints.get(id) as PrintJob)) {
      this.winningPrints.set(id, written);
    }
  }

  private async syncWithFault(device: TestDevice, fault: SyncFault): Promise<void> {
    if (fault.kind === 'editInFlight') {
      await this.editPrint(device, fault.position, 1);
      const editAgain = () => this.editPrint(device, fault.position, 2);
      return device.sync(runDuringRequest('POST /sync/push', editAgain));
    }
    let statementCount = 0;
    device.sqlDriver.shouldFail = () =>
      fault.kind === 'crashInTransaction' && statementCount++ === fault.position;
    try {
      await device.sync(createInterceptor(fault));
    } catch (error) {
      expect(String(error)).toMatch(INJECTED_ERROR_PATTERN);
    }
    device.sqlDriver.shouldFail = null;
    if (fault.kind === 'crashBetweenPages' || fault.kind === 'crashInTransaction') {
      await device.launch();
    }
  }
}

function createInterceptor({ kind, position }: SyncFault): RequestInterceptor {
  let requestCount = 0;
  let pullCount = 0;
  return async (route, send) => {
    const isHit =
      kind === 'crashBetweenPages'
        ? route === 'GET /sync/pull' && pullCount++ === position + 1
        : kind !== 'crashInTransaction' && requestCount++ === position;
    if (!isHit) {
      return send();
    }
    if (kind === 'dropResponse') {
      await Promise.allSettled([send()]);
    }
    throw new AxiosError('Injected fault');
  };
}
