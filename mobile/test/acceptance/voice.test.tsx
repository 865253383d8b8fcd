import { screen, userEvent } from '@testing-library/react-native';

import { findOpenSession } from '../../src/db/sessions';
import { pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import { createOpenSessionFixture } from '../session';
import { createSignedInDevice } from '../TestDevice';

it('check 8: Voice opens the Paywall for a free user, and the session stays paused', async () => {
  const { device, scope } = await createSignedInDevice();
  await createOpenSessionFixture(scope);
  await renderApp(device);

  await userEvent.press(await screen.findByRole('radio', { name: 'Voice' }));
  expect(await screen.findByText('Tidytuft Pro')).toBeOnTheScreen();
  await pressButton('Continue with ambient');

  expect(await screen.findByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  expect(await scope.database.read(findOpenSession)).toMatchObject({
    state: 'paused',
    audioMode: 'ambient',
  });
  expect(device.audio.findPlayer('loop')).toBeUndefined();
});
