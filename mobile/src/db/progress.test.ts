import { completeSessionFixture, createPlanFixture } from '../../test/factories';
import { createOpenSessionFixture } from '../../test/session';
import { createSignedInDevice } from '../../test/TestDevice';
import { getDurationMinutes } from '../domain/session';
import { setPhoto } from './photos';
import { getSessionTotals, listGalleryEntries } from './progress';
import { sessions } from './schema/sessions';

it.each([0, 89_999, 90_000, 150_000, 3_600_000])(
  'rounds %i ms as the history does',
  async (activeDurationMs) => {
    const { scope } = await createSignedInDevice();
    const planId = await createPlanFixture(scope);
    await completeSessionFixture(scope, planId);
    await completeSessionFixture(scope, planId);
    await scope.database.write((executor) => executor.update(sessions).set({ activeDurationMs }));

    expect(await scope.database.read(getSessionTotals)).toEqual({
      sessionCount: 2,
      minuteCount: 2 * getDurationMinutes({ activeDurationMs }),
    });
  },
);

it('leaves an open session out of the totals and the gallery', async () => {
  const { scope } = await createSignedInDevice();
  const sessionId = await createOpenSessionFixture(scope, { doneCount: 1 });
  await scope.database.write((executor) =>
    setPhoto(executor, { sessionId, slot: 'before' }, 'a', 1),
  );

  expect(await scope.database.read(getSessionTotals)).toEqual({ sessionCount: 0, minuteCount: 0 });
  expect(await scope.database.read((executor) => listGalleryEntries(executor, 5))).toEqual([]);
});

it('lists the newest sessions that have photos, once each, up to the limit', async () => {
  const { scope } = await createSignedInDevice();
  const planId = await createPlanFixture(scope);
  for (const date of ['2027-01-05', '2027-01-04', '2027-01-06']) {
    const sessionId = await completeSessionFixture(scope, planId, `${date}T10:00`);
    for (const slot of ['before', 'after'] as const) {
      await scope.database.write((executor) => setPhoto(executor, { sessionId, slot }, slot, 1));
    }
  }
  await completeSessionFixture(scope, planId, '2027-01-07T10:00');

  const entries = await scope.database.read((executor) => listGalleryEntries(executor, 2));

  expect(entries.map((entry) => entry.completedOn)).toEqual(['2027-01-06', '2027-01-05']);
});
