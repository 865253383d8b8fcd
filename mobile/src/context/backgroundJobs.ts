import { recoverPickedPhoto } from '../actions/photos/edits';
import { expireOpenSession } from '../actions/sessionEvents';
import { accountJob } from '../sync/accountJob';
import { generationJob } from '../sync/generationJob';
import { letterJob } from '../sync/letterJob';
import { liveUpdateJob } from '../sync/liveUpdateJob';
import { photoCleanupJob } from '../sync/photoCleanupJob';
import { photoUploadJob } from '../sync/photoUploadJob';
import { recordJob } from '../sync/recordJob';
import { reminderJob } from '../sync/reminderJob';
import type { BackgroundJob } from '../sync/scheduler';
import {
  purchaseConfirmationJob,
  serverRenewalJob,
  storeStatusJob,
} from '../sync/subscriptionJobs';

/** The jobs that run while an account is signed in. */
export const BACKGROUND_JOBS: BackgroundJob[] = [
  { requiresServer: false, run: expireOpenSession },
  accountJob,
  recordJob,
  liveUpdateJob,
  generationJob,
  letterJob,
  reminderJob,
  storeStatusJob,
  purchaseConfirmationJob,
  serverRenewalJob,
  { requiresServer: false, run: recoverPickedPhoto },
  photoCleanupJob,
  photoUploadJob,
];
