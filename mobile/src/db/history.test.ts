import {
  completeSessionFixture,
  createPlanFixture,
  createRoomFixture,
  startSessionFixture,
} from '../../test/factories';
import { createSignedInDevice } from '../../test/TestDevice';
import { applySessionEvent } from '../actions/sessionEvents';
import { listRoomHistory } from './history';

it('returns the newest completed sessions up to the limit', async () => {
  const { scope } = await createSignedInDevice();
  const roomId = await createRoomFixture(scope);
  const planId = await createPlanFixture(scope, { roomId });
  await completeSessionFixture(scope, planId, '2027-01-05T10:00');
  await completeSessionFixture(scope, planId, '2027-01-04T10:00');
  await completeSessionFixture(scope, planId, '2027-01-06T10:00');

  const history = await scope.database.read((executor) => listRoomHistory(executor, roomId, 2));

  expect(history.map((entry) => entry.completedOn)).toEqual(['2027-01-06', '2027-01-05']);
});

it('leaves out an abandoned session', async () => {
  const { scope } = await createSignedInDevice();
  const roomId = await createRoomFixture(scope);
  const sessionId = await startSessionFixture(scope, await createPlanFixture(scope, { roomId }));
  await applySessionEvent(scope, sessionId, { type: 'quit' });

  const history = await scope.database.read((executor) => listRoomHistory(executor, roomId, 2));

  expect(history).toEqual([]);
});
