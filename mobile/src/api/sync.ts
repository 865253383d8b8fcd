import type { AxiosInstance } from 'axios';

import type { ExportLink, PullPage, PushRequest, PushResult } from './generated';

/** A full batch that timed out on a slow link would block the outbox at every retry. */
const PUSH_TIMEOUT_MS = 90_000;

export async function pushChanges(client: AxiosInstance, body: PushRequest): Promise<PushResult> {
  return (await client.post<PushResult>('/sync', body, { timeout: PUSH_TIMEOUT_MS })).data;
}

export async function pullChanges(
  client: AxiosInstance,
  cursor: number,
  pageSize: number,
): Promise<PullPage> {
  return (await client.get<PullPage>('/sync', { params: { cursor, pageSize } })).data;
}

export async function pushRoomDeletion(client: AxiosInstance, roomId: string): Promise<void> {
  await client.delete(`/rooms/${roomId}`);
}

/** Returns a short-lived URL that needs no credentials. */
export async function createExportUrl(client: AxiosInstance): Promise<string> {
  const { path } = (await client.post<ExportLink>('/export')).data;
  return client.getUri({ url: path });
}
