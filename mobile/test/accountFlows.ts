import { screen } from '@testing-library/react-native';

import { VALID_CODE } from './fakes/FakeServer';
import { fillField, openTab, pressButton } from './interactions';
import { renderApp } from './renderApp';
import { createSignedInDevice, type TestDeviceOptions } from './TestDevice';

/** Goes from Welcome to the code field. */
export async function requestSignInCode(email = 'sam@example.com') {
  await pressButton('Continue with email');
  await fillField('Email', email);
  await pressButton('Send me a code');
}

/** Goes from Welcome to Home, as the fake server's current account. */
export async function signInWithEmail() {
  await requestSignInCode();
  await fillField('Code', VALID_CODE);
  await screen.findByRole('tab', { name: 'Home' });
}

export async function signOutFromSettings() {
  await openTab('Settings');
  await pressButton('Sign out');
  await pressButton(/^(Yes, sign out|Sign out anyway)$/);
  await screen.findByRole('button', { name: 'Continue with email' });
}

export async function renderSettings(options?: TestDeviceOptions) {
  const { device, server } = await createSignedInDevice(options);
  const app = await renderApp(device);
  await openTab('Settings');
  return { app, device, server };
}
