import { z } from 'zod';
import { MAX_PUSH_RECORD_COUNT, SCHEMA_VERSION } from '@/api/sync';
import type { Schemas } from '@/api/types';
import { MS_PER_SECOND } from '@/utils/units';
import { CODE_LIFETIME_MS, type InMemoryAccount, type InMemoryAccounts } from './InMemoryAccounts';
import type { InMemoryDataset } from './InMemoryDataset';
import { RouteError } from './RouteError';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

export interface RouteRequest {
  accounts: InMemoryAccounts;
  pullPageSize: number;
  token: string;
  /** The last segment of a media path. */
  mediaId: string;
  /** The query parameters, the parsed JSON body, or the bytes of a file. */
  input: unknown;
}

/** A JSON body without `serverTime`, the bytes of a JPEG file, or null for status 204. */
export type RouteResult = object | Uint8Array | null;

const emailSchema = z.object({ email: z.email().toLowerCase() });
const syncSchema = z.object({ schemaVersion: z.int(), datasetId: z.string().nullish() });
const pullSchema = syncSchema.extend({ since: z.int().min(0) });
const pushSchema = syncSchema.extend({
  records: z.array(z.looseObject({ id: z.string() })).max(MAX_PUSH_RECORD_COUNT),
});

function parseInput<Input>(schema: z.ZodType<Input>, { input }: RouteRequest): Input {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new RouteError(422, 'invalid_request');
  }
  return result.data;
}

function describeEntitlement({
  id,
  email,
  purchasedAt,
}: InMemoryAccount): Omit<Schemas['EntitlementResponse'], 'serverTime'> {
  return { accountId: id, email, isPro: purchasedAt !== null, purchasedAt };
}

function getProDataset({ accounts, token }: RouteRequest): InMemoryDataset {
  const account = accounts.authenticateToken(token);
  if (account.purchasedAt === null) {
    throw new RouteError(403, 'pro_required');
  }
  return account.dataset;
}

function requireCurrentDataset(dataset: InMemoryDataset, input: z.infer<typeof syncSchema>): void {
  if (input.schemaVersion !== SCHEMA_VERSION) {
    throw new RouteError(400, 'unsupported_schema_version');
  }
  if (input.datasetId !== dataset.id) {
    throw new RouteError(409, 'dataset_mismatch', dataset.id);
  }
}

export const ROUTES: Record<string, (request: RouteRequest) => RouteResult> = {
  'POST /auth/request': request => {
    request.accounts.sendCode(parseInput(emailSchema, request).email);
    return { expiresInSeconds: CODE_LIFETIME_MS / MS_PER_SECOND };
  },
  'POST /auth/verify': request => {
    const { email, code } = parseInput(emailSchema.extend({ code: z.string() }), request);
    request.accounts.consumeCode(email, code);
    const { account, token } = request.accounts.createSession(email);
    return { ...describeEntitlement(account), token };
  },
  'POST /auth/sign-out': ({ accounts, token }) => {
    accounts.authenticateToken(token).tokens.delete(token);
    return null;
  },
  'DELETE /account': ({ accounts, token }) => {
    accounts.deleteAccount(accounts.authenticateToken(token));
    return null;
  },
  'GET /entitlement': ({ accounts, token }) =>
    describeEntitlement(accounts.authenticateToken(token)),
  'POST /entitlement': request => {
    const account = request.accounts.authenticateToken(request.token);
    const { receipt } = parseInput(z.object({ receipt: z.string() }), request);
    request.accounts.claimPurchase(account, receipt);
    return describeEntitlement(account);
  },
  'POST /sync/push': request => {
    const dataset = getProDataset(request);
    const input = parseInput(pushSchema, request);
    requireCurrentDataset(dataset, input);
    return { results: input.records.map(record => dataset.pushRecord(record)) };
  },
  'GET /sync/pull': request => {
    const dataset = getProDataset(request);
    const input = parseInput(pullSchema, request);
    requireCurrentDataset(dataset, input);
    return dataset.pullPage(input.since, request.pullPageSize);
  },
  'PUT /media': request => {
    const dataset = getProDataset(request);
    const bytes = parseInput(z.instanceof(Uint8Array), request);
    if (JPEG_SIGNATURE.some((byte, index) => bytes[index] !== byte)) {
      throw new RouteError(415, 'unsupported_media_type');
    }
    dataset.media.set(request.mediaId, bytes);
    return { remoteId: request.mediaId };
  },
  'GET /media': request => {
    const bytes = getProDataset(request).media.get(request.mediaId);
    if (bytes === undefined) {
      throw new RouteError(404, 'not_found');
    }
    return bytes;
  },
};
