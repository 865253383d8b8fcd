import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { createSignedInDevice } from '../TestDevice';

it('check 1: a fresh account shows house state 3, streak 0 and the first-room prompt', async () => {
  const { device } = await createSignedInDevice();

  await renderApp(device);

  expect(await screen.findByRole('img', { name: 'Your home: Lived in' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Weekly streak, 0 weeks')).toBeOnTheScreen();
  expect(screen.getByText('Let’s add your first room')).toBeOnTheScreen();
});
