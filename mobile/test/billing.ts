import type { ErrorCode } from '../src/api/generated';
import { createErrorReply } from './fakes/FakeServer';
import type { TestDevice } from './TestDevice';

export const CONFIRM_ROUTE = 'POST /subscription/confirm';

/** Makes the server grant Pro until the end of the store's current period. */
export function acceptReceipts({ server, services }: TestDevice) {
  server.setHandler(CONFIRM_ROUTE, () => {
    const { subscription } = services.billing;
    if (subscription === null) return createErrorReply(422, 'receipt_expired');
    const proExpiresAt = new Date(subscription.expiresAt).toISOString();
    server.account = { ...server.account, isPro: true, proExpiresAt, aiPlanLimit: 200 };
    return { status: 200, data: server.account };
  });
}

export function rejectReceipts({ server }: TestDevice, status: number, code: ErrorCode) {
  server.setHandler(CONFIRM_ROUTE, () => createErrorReply(status, code));
}
