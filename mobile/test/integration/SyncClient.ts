import { AxiosError, type AxiosAdapter } from 'axios';
import { and, eq } from 'drizzle-orm';

import type { AccountScope } from '../../src/accountScope';
import { openAccount } from '../../src/actions/accountLifecycle';
import { getApiErrorCode } from '../../src/api/apiError';
import { createApiClient } from '../../src/api/client';
import type { SignInResult } from '../../src/api/generated';
import { photos, photoVersions } from '../../src/db/schema/photos';
import { RECORD_KINDS, SYNCED_TABLES, type RecordKind } from '../../src/db/syncedTables';
import { photoUploadJob } from '../../src/sync/photoUploadJob';
import { syncRecords } from '../../src/sync/recordJob';
import { TestDevice } from '../TestDevice';
import type { ApiServer } from './ApiServer';

export const FAULTS = ['lostRequest', 'lostResponse', 'repeated', 'repeatedLater'] as const;

const JOBS = { records: syncRecords, photos: photoUploadJob.run };

/** Small, so that faults fall between pages and children precede their rooms. */
const PLANNED_PAGE_SIZE = 4;

/** What happens to one request. */
export interface RequestPlan {
  fault: (typeof FAULTS)[number] | null;
  /** Runs after the server has answered, and before the device sees the answer. */
  onResponse?: () => Promise<void>;
}

export function ignoreNetworkError(error: unknown) {
  if (getApiErrorCode(error) !== 'network_error') throw error;
}

/** A device with real SQLite and the app's sync engine, on an unreliable link to `server`. */
export class SyncClient {
  readonly device = new TestDevice();
  scope!: AccountScope;
  private requestPlans: RequestPlan[] = [];
  private delayedRequests: Parameters<AxiosAdapter>[0][] = [];

  private constructor(private readonly server: ApiServer) {}

  static async signIn(server: ApiServer, email: string) {
    const client = new SyncClient(server);
    const services = { ...client.device.services, httpAdapter: client.adapter };
    const body = { email, code: '000000' };
    const { data } = await createApiClient(services).post<SignInResult>('/auth/email/verify', body);
    client.scope = (await openAccount(services, data.account, () => {})).scope;
    await client.scope.credentials.update(() => data);
    return client;
  }

  /** A lost message ends the job, as it would until the scheduler's retry. */
  async runJob(jobName: keyof typeof JOBS, requestPlans: RequestPlan[] = []) {
    for (const request of this.delayedRequests.splice(0)) {
      // Nobody receives the response, which can be `room_deleted`.
      await this.server.adapter(request).catch(() => undefined);
    }
    this.requestPlans = [...requestPlans];
    await JOBS[jobName](this.scope).catch(ignoreNetworkError);
    this.requestPlans = [];
  }

  async sync() {
    await this.runJob('records');
    await this.runJob('photos');
  }

  /** A null `fileId` is a removed photo. */
  listPhotoSlots() {
    const { sessionId, slot, updatedAt } = photoVersions;
    return this.scope.database.read((executor) =>
      executor
        .select({ sessionId, updatedAt, fileId: photos.fileId })
        .from(photoVersions)
        .leftJoin(photos, and(eq(photos.sessionId, sessionId), eq(photos.slot, slot)))
        .orderBy(sessionId),
    );
  }

  listRows(kind: RecordKind) {
    const table = SYNCED_TABLES[kind];
    return this.scope.database.read((executor) => executor.select().from(table).orderBy(table.id));
  }

  async listIds(kind: RecordKind) {
    return (await this.listRows(kind)).map(({ id }) => id);
  }

  listAllRows() {
    return Promise.all([...RECORD_KINDS.map((kind) => this.listRows(kind)), this.listPhotoSlots()]);
  }

  private readonly adapter: AxiosAdapter = async (config) => {
    const requestPlan = this.requestPlans.shift();
    if (requestPlan === undefined) return this.server.adapter(config);
    const { fault, onResponse } = requestPlan;
    if (config.method === 'get') config.params.pageSize = PLANNED_PAGE_SIZE;
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (fault === 'lostRequest') throw networkError;
    if (fault === 'repeated') await this.server.adapter(config);
    if (fault === 'repeatedLater') this.delayedRequests.push(config);
    const response = await this.server.adapter(config);
    await onResponse?.();
    if (fault === 'lostResponse') throw networkError;
    return response;
  };
}
