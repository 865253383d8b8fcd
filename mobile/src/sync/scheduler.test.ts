import { createSignedInDevice } from '../../test/TestDevice';
import { ApiError } from '../api/apiError';
import { scheduleJob } from './scheduler';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('doubles the delay between retries of a failing job', async () => {
  const { scope } = await createSignedInDevice();
  const run = jest.fn().mockRejectedValue(new ApiError('network_error', 'Network Error'));

  scheduleJob(scope, { requiresServer: true, run });
  await jest.advanceTimersByTimeAsync(2_000 + 4_000 + 7_999);

  expect(run).toHaveBeenCalledTimes(3);
});

it('holds a server job until the device reconnects', async () => {
  const { device, scope } = await createSignedInDevice();
  const run = jest.fn().mockResolvedValue(undefined);
  device.isOnline.set(false);
  scheduleJob(scope, { requiresServer: true, run });
  expect(run).not.toHaveBeenCalled();

  device.isOnline.set(true);

  expect(run).toHaveBeenCalledTimes(1);
});

it('merges the triggers that arrive during a run into one further run', async () => {
  const { scope } = await createSignedInDevice();
  const run = jest.fn().mockResolvedValue(undefined);
  const subscribe = jest.fn();
  scheduleJob(scope, { requiresServer: false, run, subscribe });
  const [, trigger] = subscribe.mock.calls[0];

  trigger();
  trigger();
  await jest.advanceTimersByTimeAsync(0);

  expect(run).toHaveBeenCalledTimes(2);
});

it('stops running a job after sign-out', async () => {
  const { scope } = await createSignedInDevice();
  const abortController = new AbortController();
  const run = jest.fn().mockResolvedValue(1_000);
  scheduleJob({ ...scope, signal: abortController.signal }, { requiresServer: false, run });
  await jest.advanceTimersByTimeAsync(1_000);

  abortController.abort();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(run).toHaveBeenCalledTimes(2);
});
