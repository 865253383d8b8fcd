import { screen } from '@testing-library/react-native';

import { renderApp } from '../test/renderApp';
import { createSignedInDevice } from '../test/TestDevice';

it('opens a signed-in account while the server is unreachable', async () => {
  const { device, server } = await createSignedInDevice();
  server.isReachable = false;

  await renderApp(device);

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});
