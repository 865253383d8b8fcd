import { createSignedInDevice } from '../../test/TestDevice';
import { updateAccountSettings } from '../actions/settings';
import { getCachedAccount } from '../db/accountCache';
import { accountJob } from './accountJob';

it('sends a changed time zone to the server', async () => {
  const { device, scope, server } = await createSignedInDevice();
  device.services.clock.getTimeZone = () => 'Asia/Tokyo';

  await accountJob.run(scope);

  expect(server.account.timezone).toBe('Asia/Tokyo');
});

it('keeps a setting that changes while the previous one is being sent', async () => {
  const { scope, server } = await createSignedInDevice();
  await updateAccountSettings(scope, { audioDefault: 'off' });
  server.setHandler('PATCH /account', async () => {
    await updateAccountSettings(scope, { audioDefault: 'voice' });
    return { status: 200, data: { ...server.account, audioDefault: 'off' } };
  });

  await accountJob.run(scope);

  expect(getCachedAccount(scope.accountCache.get()).audioDefault).toBe('voice');
});
