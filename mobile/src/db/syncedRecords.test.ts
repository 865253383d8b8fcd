import { createRoomFixture } from '../../test/factories';
import { createSignedInDevice } from '../../test/TestDevice';
import { deleteRoom, updateRoom } from '../actions/rooms';
import { findRoom } from './rooms';
import { outbox } from './schema/outbox';

it('advances updatedAt when the clock has moved backwards', async () => {
  const { device, scope } = await createSignedInDevice();
  const createdAt = device.services.clock.now();
  const roomId = await createRoomFixture(scope);
  device.setTime('2020-01-01T10:00');

  await updateRoom(scope, roomId, { name: 'Galley', icon: 'kitchen' });

  const room = await scope.database.read((executor) => findRoom(executor, roomId));
  expect(room?.updatedAt).toBe(createdAt + 1);
});

it('keeps only the latest change of a record in the outbox', async () => {
  const { scope } = await createSignedInDevice();
  const roomId = await createRoomFixture(scope);

  await deleteRoom(scope, roomId);

  const changes = await scope.database.read((executor) => executor.select().from(outbox));
  expect(changes).toMatchObject([{ kind: 'room', recordId: roomId, operation: 'delete' }]);
});
