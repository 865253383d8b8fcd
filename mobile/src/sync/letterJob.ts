import { deliverDueLetter } from '../actions/letters';
import { getMsUntilMidnight } from '../domain/localDate';
import type { BackgroundJob } from './scheduler';

/** Delivers the next waiting letter at launch, on foreground and at midnight. */
export const letterJob: BackgroundJob = {
  requiresServer: false,
  async run({ database, services }) {
    const now = services.clock.now();
    await database.write((executor) => deliverDueLetter(executor, now));
    return getMsUntilMidnight(now);
  },
};
