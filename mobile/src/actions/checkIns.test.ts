import { listCheckIns } from '../../test/checkIns';
import { createSignedInDevice } from '../../test/TestDevice';
import { setTimeZone } from '../../test/timeZone';
import { saveCheckIn } from './checkIns';

it('stores one check-in for both 01:30s of 2026-11-01 in New York', async () => {
  setTimeZone('America/New_York');
  const { device, scope } = await createSignedInDevice({ now: '2026-11-01T01:30-04:00' });
  await saveCheckIn(scope, { mood: 2, note: '' });

  device.setTime('2026-11-01T01:30-05:00');
  await saveCheckIn(scope, { mood: 4, note: '' });

  expect(await listCheckIns(scope)).toMatchObject([{ id: '2026-11-01', mood: 4 }]);
});

it('stores a second check-in after local midnight', async () => {
  setTimeZone('America/New_York');
  const { device, scope } = await createSignedInDevice({ now: '2027-01-13T23:59' });
  await saveCheckIn(scope, { mood: 2, note: '' });

  device.setTime('2027-01-14T00:00');
  await saveCheckIn(scope, { mood: 4, note: '' });

  expect(await listCheckIns(scope)).toMatchObject([{ id: '2027-01-13' }, { id: '2027-01-14' }]);
});

it.each([
  ['279 letters and one emoji', `${'a'.repeat(279)}🧽`, `${'a'.repeat(279)}🧽`],
  ['line breaks', ' Tired \r\n\r\nbut  here\n', 'Tired\n\nbut here'],
  ['whitespace only', ' \n ', null],
])('stores a note of %s', async (_description, note, expectedNote) => {
  const { scope } = await createSignedInDevice();

  await saveCheckIn(scope, { mood: 3, note });

  expect(await listCheckIns(scope)).toMatchObject([{ note: expectedNote }]);
});

it('rejects a note of 281 code points', async () => {
  const { scope } = await createSignedInDevice();

  await expect(saveCheckIn(scope, { mood: 3, note: 'a'.repeat(281) })).rejects.toThrow(
    'note length must be 0-280, got 281',
  );
});
