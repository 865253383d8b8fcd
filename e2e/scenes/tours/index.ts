import type { Tour } from '../tour.ts';
import { settingsTour, signInRequiredTour, signInTour } from './account.ts';
import { faultTour } from './faults.ts';
import { checkInTour, emptyTour, historyTour, manyRoomsTour } from './home.ts';
import { paywallTour, pendingPurchaseTour, purchaseFailureTour } from './paywall.ts';
import { choreTour, longTextTour, planTour } from './plans.ts';
import { endingTour, sessionTour } from './session.ts';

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
  longText: longTextTour,
  paywall: paywallTour,
  purchaseFailures: purchaseFailureTour,
  pendingPurchase: pendingPurchaseTour,
  settings: settingsTour,
  signInRequired: signInRequiredTour,
  faults: faultTour,
} satisfies Record<string, Tour>;
