import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { IN_MEMORY_SERVER_URL, InMemoryServer } from '../dev/common/inMemoryServer/InMemoryServer';
import { generateLogbook } from '../dev/common/sampleLogbook/generateLogbook';
import { SCENARIO_SIZES } from '../dev/common/sampleLogbook/seedScenario';
import { deleteAccount } from '../src/api/account';
import { requestCode, revokeToken, verifyCode } from '../src/api/auth';
import { createApiClient, type ServerAddress } from '../src/api/client';
import { claimPurchase } from '../src/api/entitlement';
import { downloadMedia, uploadMedia } from '../src/api/media';
import { networkTransport } from '../src/api/networkTransport';
import { pullRecords, pushRecords } from '../src/api/sync';
import { RECORD_TYPES, type RecordType } from '../src/domain/records/recordTypes';
import { convertToSyncRecord, type SyncRecord } from '../src/domain/records/syncRecord';
import { buildProjectFields } from '../test/factories';
import { API_URL } from './support/environment';
import { createTestEmail, readSignInCode } from './support/sync';

/** The same expectations hold for the Flask server and for its in-memory stand-in. */

const EARLIER = '2025-03-01T10:00:00.000Z';
const LATER = '2025-03-01T11:00:00.000Z';
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0x00, 0x80, 0xff, 0xd9);

function buildRecord(type: RecordType, data: object, updatedAt = EARLIER) {
  const version = { updatedAt, writeId: randomUUID() };
  return {
    type,
    id: randomUUID(),
    createdAt: EARLIER,
    ...version,
    deletedAt: null,
    data,
  } as SyncRecord;
}

function buildProject(updatedAt?: string) {
  return buildRecord('project', buildProjectFields(), updatedAt);
}

function buildPhoto(printJobId: string = randomUUID()) {
  return buildRecord('photo', { printJobId, remoteId: null, width: 4, height: 3, sortIndex: 0 });
}

function reviseRecord(record: SyncRecord, changes: Partial<SyncRecord> = {}) {
  return { ...record, updatedAt: LATER, writeId: randomUUID(), ...changes } as SyncRecord;
}

function buildSampleRecords() {
  const logbook = generateLogbook(SCENARIO_SIZES.sample, Date.parse(EARLIER));
  return RECORD_TYPES.flatMap(type =>
    logbook[type].map(record => convertToSyncRecord(type, record)),
  );
}

function describeContract(
  name: string,
  server: ServerAddress,
  readCode: (email: string) => unknown,
) {
  const anonymousClient = createApiClient(server);

  async function sendCode(email = createTestEmail()) {
    await requestCode(anonymousClient, { email });
    return { email, code: String(await readCode(email)) };
  }

  async function signIn(email?: string) {
    const session = await verifyCode(anonymousClient, await sendCode(email));
    return { session, client: createApiClient(server, { token: session.token }) };
  }

  async function signInWithPro() {
    const { session, client } = await signIn();
    const receipt = `dev-receipt:${randomUUID()}`;
    await claimPurchase(client, { receipt });
    const datasetId = await pullRecords(client, null, 0).catch(error => error.details.datasetId);
    const push = async (...records: SyncRecord[]) =>
      (await pushRecords(client, datasetId, records)).results;
    const pull = (since = 0) => pullRecords(client, datasetId, since);
    return { session, client, receipt, datasetId, push, pull };
  }

  test.describe(`${name}: accounts`, () => {
    test('a new account has no Pro', async () => {
      const { session } = await signIn();

      expect(session).toMatchObject({ isPro: false, purchasedAt: null });
    });

    test('a wrong code is refused', async () => {
      const { email, code } = await sendCode();
      const wrongCode = code.replace(/^\d/, digit => String(9 - Number(digit)));

      await expect(verifyCode(anonymousClient, { email, code: wrongCode })).rejects.toMatchObject({
        code: 'invalid_code',
      });
    });

    test('a code works once', async () => {
      const credentials = await sendCode();
      await verifyCode(anonymousClient, credentials);

      await expect(verifyCode(anonymousClient, credentials)).rejects.toMatchObject({
        code: 'expired_code',
      });
    });

    test('a second sign-in reports the claimed purchase', async () => {
      const { session } = await signInWithPro();

      const secondDevice = await signIn(session.email);

      expect(secondDevice.session).toMatchObject({ accountId: session.accountId, isPro: true });
    });

    test('a purchase belongs to one account', async () => {
      const { receipt } = await signInWithPro();
      const { client } = await signIn();

      await expect(claimPurchase(client, { receipt })).rejects.toMatchObject({
        code: 'receipt_already_claimed',
      });
    });

    test('an account without Pro cannot sync', async () => {
      const { client } = await signIn();

      await expect(pullRecords(client, null, 0)).rejects.toMatchObject({ code: 'pro_required' });
    });

    for (const endSession of [revokeToken, deleteAccount]) {
      test(`the token is refused after ${endSession.name}`, async () => {
        const { client, pull } = await signInWithPro();

        await endSession(client);

        await expect(pull()).rejects.toMatchObject({
          code: 'unauthorized',
          details: { status: 401 },
        });
      });
    }
  });

  test.describe(`${name}: records`, () => {
    test('another dataset id is answered with the current one', async () => {
      const { client, datasetId } = await signInWithPro();

      await expect(pushRecords(client, randomUUID(), [])).rejects.toMatchObject({
        code: 'dataset_mismatch',
        details: { status: 409, datasetId },
      });
    });

    test('an unsupported schema version is refused', async () => {
      const { client, datasetId } = await signInWithPro();

      const response = client.post('/sync/push', { schemaVersion: 999, datasetId, records: [] });

      await expect(response).rejects.toMatchObject({ code: 'unsupported_schema_version' });
    });

    test('a sample logbook comes back unchanged', async () => {
      const { push, pull } = await signInWithPro();
      const records = buildSampleRecords();

      await push(...records);

      expect((await pull()).records).toEqual(records);
    });

    test('a repeated push is accepted and adds no revision', async () => {
      const { push, pull } = await signInWithPro();
      const project = buildProject();
      await push(project);
      const { cursor } = await pull();

      expect(await push(project)).toMatchObject([{ status: 'accepted' }]);
      expect(await pull(cursor)).toMatchObject({ records: [], cursor, hasMore: false });
    });

    test('an older version is superseded, and the winner is pulled again', async () => {
      const { push, pull } = await signInWithPro();
      const older = buildProject();
      const newer = reviseRecord(older);
      await push(newer);
      const { cursor } = await pull();

      expect(await push(older)).toMatchObject([{ status: 'superseded' }]);
      expect((await pull(cursor)).records).toEqual([newer]);
    });

    test('a rejected record does not affect the rest of its batch', async () => {
      const { push } = await signInWithPro();
      const invalid = buildRecord('project', buildProjectFields({ name: '' }));

      expect(
        await push(invalid, buildProject('2999-01-01T00:00:00.000Z'), buildProject()),
      ).toMatchObject([
        { status: 'rejected', code: 'invalid_record' },
        { status: 'rejected', code: 'future_timestamp' },
        { status: 'accepted' },
      ]);
    });

    test('a page holds 1,000 records and counts the rest', async () => {
      const { push, pull } = await signInWithPro();
      await push(...Array.from({ length: 500 }, () => buildProject()));
      await push(...Array.from({ length: 500 }, () => buildProject()));
      await push(buildProject(), buildProject());

      expect(await pull()).toMatchObject({ cursor: 1000, hasMore: true, remainingCount: 2 });
    });

    test('a live child replaces its purged copy of the same version', async () => {
      const { push, pull } = await signInWithPro();
      const photo = buildPhoto();
      await push({ ...photo, deletedAt: LATER, data: null });

      await push(photo);

      expect((await pull()).records).toEqual([photo]);
    });

    test('the children of a revived parent are pulled again', async () => {
      const { push, pull } = await signInWithPro();
      const printJob = buildSampleRecords().find(({ type }) => type === 'printJob');
      const photo = buildPhoto(printJob.id);
      await push({ ...printJob, deletedAt: EARLIER }, photo);
      const { cursor } = await pull();

      await push(reviseRecord(printJob));

      expect((await pull(cursor)).records).toMatchObject([{ id: printJob.id }, { id: photo.id }]);
    });

    test('another device is told of a push', async () => {
      const { session, push } = await signInWithPro();
      const { token } = (await signIn(session.email)).session;
      let changeCount = 0;
      const onChange = () => (changeCount += 1);
      const connection = server.transport.connectLiveUpdates({ ...server, token, onChange });
      await expect.poll(() => changeCount).toBe(1);

      await push(buildProject());

      await expect.poll(() => changeCount).toBe(2);
      connection.close();
    });
  });

  test.describe(`${name}: media`, () => {
    test('a file comes back unchanged', async () => {
      const { client } = await signInWithPro();

      const remoteId = await uploadMedia(client, randomUUID(), JPEG_BYTES);

      expect(await downloadMedia(client, remoteId)).toEqual(JPEG_BYTES);
    });

    test('a file that is no JPEG is refused', async () => {
      const { client } = await signInWithPro();

      await expect(uploadMedia(client, randomUUID(), Uint8Array.of(1, 2, 3))).rejects.toMatchObject(
        { code: 'unsupported_media_type' },
      );
    });

    test('another account’s file is not found', async () => {
      const owner = await signInWithPro();
      const remoteId = await uploadMedia(owner.client, randomUUID(), JPEG_BYTES);
      const { client } = await signInWithPro();

      await expect(downloadMedia(client, remoteId)).rejects.toMatchObject({ code: 'not_found' });
    });

    test('a photo without a file is flagged', async () => {
      const { push } = await signInWithPro();

      expect(await push(buildPhoto())).toMatchObject([
        { status: 'accepted', isMediaMissing: true },
      ]);
    });
  });
}

const inMemoryServer = new InMemoryServer();

describeContract('Flask', { baseUrl: API_URL, transport: networkTransport }, readSignInCode);
describeContract(
  'in-memory',
  { baseUrl: IN_MEMORY_SERVER_URL, transport: inMemoryServer },
  () => inMemoryServer.accounts.lastMail?.code,
);
