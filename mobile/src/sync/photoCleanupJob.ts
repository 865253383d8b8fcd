import { deleteUnreferencedFiles } from '../actions/photos/files';
import { discardAbandonedPhotos } from '../db/photos';
import { deleteExpiredStagedPhotos } from '../db/stagedPhotos';
import type { BackgroundJob } from './scheduler';

/** Deletes photos that no screen can show. It follows major writes, so it covers cascades too. */
export const photoCleanupJob: BackgroundJob = {
  requiresServer: false,
  async run(scope) {
    await scope.database.write(async (executor) => {
      await discardAbandonedPhotos(executor);
      await deleteExpiredStagedPhotos(executor, scope.services.clock.now());
    });
    await deleteUnreferencedFiles(scope);
  },
  subscribe: (scope, trigger) => scope.database.subscribeToMajorWrites(trigger),
};
