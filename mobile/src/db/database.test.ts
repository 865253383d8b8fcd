import { createRoomFixture } from '../../test/factories';
import { createSignedInDevice } from '../../test/TestDevice';
import { rooms } from './schema/rooms';

it('rolls back a write that throws', async () => {
  const { scope } = await createSignedInDevice();
  await createRoomFixture(scope);

  const write = scope.database.write(async (executor) => {
    await executor.delete(rooms);
    throw new Error('Interrupted');
  });

  await expect(write).rejects.toThrow('Interrupted');
  expect(await scope.database.read((executor) => executor.$count(rooms))).toBe(1);
});

it('notifies subscribers of a write that changes a row', async () => {
  const { scope } = await createSignedInDevice();
  const listener = jest.fn();
  scope.database.subscribe(listener);

  await createRoomFixture(scope);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('does not notify subscribers of a write that changes nothing', async () => {
  const { scope } = await createSignedInDevice();
  const listener = jest.fn();
  scope.database.subscribe(listener);

  await scope.database.write((executor) => executor.delete(rooms));

  expect(listener).not.toHaveBeenCalled();
});

it('notifies only ordinary subscribers of a minor write', async () => {
  const { scope } = await createSignedInDevice();
  await createRoomFixture(scope);
  const listener = jest.fn();
  const majorListener = jest.fn();
  scope.database.subscribe(listener);
  scope.database.subscribeToMajorWrites(majorListener);

  await scope.database.write(
    (executor) => executor.delete(rooms),
    () => true,
  );

  expect(listener).toHaveBeenCalledTimes(1);
  expect(majorListener).not.toHaveBeenCalled();
});
