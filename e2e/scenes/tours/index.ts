import type { Tour } from '../tour.ts';
import { notificationTour, settingsTour, signInRequiredTour, signInTour } from './account.ts';
import { backupFailureTour } from './backup.ts';
import { faultTour } from './faults.ts';
import { checkInTour, emptyTour, historyTour, manyRoomsTour } from './home.ts';
import {
  paywallTour,
  pendingPurchaseTour,
  purchaseFailureTour,
  storeTour,
  substepConsentTour,
} from './paywall.ts';
import { choreTour, longTextTour, planTour } from './plans.ts';
import { endingTour, sessionTour } from './session.ts';
import { shareArtTour, sharePhotosTour } from './sharing.ts';

export const TOURS = {
  signIn: signInTour,
  empty: emptyTour,
  history: historyTour,
  manyRooms: manyRoomsTour,
  checkIn: checkInTour,
  chore: choreTour,
  plan: planTour,
  session: sessionTour,
  endings: endingTour,
  shareArt: shareArtTour,
  sharePhotos: sharePhotosTour,
  longText: longTextTour,
  paywall: paywallTour,
  store: storeTour,
  substepConsent: substepConsentTour,
  purchaseFailures: purchaseFailureTour,
  pendingPurchase: pendingPurchaseTour,
  settings: settingsTour,
  notifications: notificationTour,
  backupFailures: backupFailureTour,
  signInRequired: signInRequiredTour,
  faults: faultTour,
} satisfies Record<string, Tour>;
