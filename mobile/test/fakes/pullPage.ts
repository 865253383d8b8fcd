import type { PullPage } from '../../src/api/generated';

export const SYNC_EPOCH = 'first-epoch';

/** Defaults to the last page of an account without records. */
export function createPullPage(overrides: Partial<PullPage> = {}): PullPage {
  return {
    syncEpoch: SYNC_EPOCH,
    cursor: 0,
    latestRevision: 0,
    hasMore: false,
    records: {},
    deletedIds: { room: [], plan: [] },
    ...overrides,
  };
}
