import { listRoomPlans } from '../src/db/plans';
import { createRoomFixture } from './factories';
import { FakePlanEndpoint } from './fakes/FakePlanEndpoint';
import { fillField, pressButton } from './interactions';
import { createSignedInDevice, type TestDeviceOptions } from './TestDevice';

/** A signed-in device with a Kitchen, and a server that generates plans. */
export async function createGenerationDevice(options?: TestDeviceOptions) {
  const { device, scope, server } = await createSignedInDevice(options);
  const roomId = await createRoomFixture(scope);
  const listPlans = () => scope.database.read((executor) => listRoomPlans(executor, roomId));
  return { device, scope, server, roomId, listPlans, endpoint: new FakePlanEndpoint(server) };
}

export async function describeChore(text: string) {
  await pressButton('Add a chore');
  await fillField('Chore', text);
}

/** Opens a saved plan of the first room from Describe Chore. */
export async function openSavedPlan(title: string) {
  await pressButton('Add a chore');
  await pressButton(new RegExp(`^${title}, `));
}
