import { act, render, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import { App } from '../src/App';
import type { AuthController } from '../src/context/authController';
import { useAuthController } from '../src/context/AuthProvider';
import type { TestDevice } from './TestDevice';

function AuthProbe({ onMount }: { onMount: (controller: AuthController) => void }) {
  const controller = useAuthController();
  useEffect(() => onMount(controller), [controller, onMount]);
  return null;
}

/** Launches the whole app on `device`. Create its data first, through `device.signIn()`. */
export async function renderApp(device: TestDevice) {
  // Jobs, queries and timers update the tree between a test's statements, as they do on a phone.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  let controller: AuthController | undefined;

  async function launch() {
    controller = undefined;
    const probe = <AuthProbe onMount={(value) => void (controller = value)} />;
    await render(<App services={device.services} overlay={probe} />);
    await waitFor(() => expect(controller).toBeDefined());
  }
  await launch();

  return {
    /** The running app's scope, whose writes reach the screen. */
    getScope() {
      const state = controller?.state.get();
      if (state?.status !== 'signedIn') throw new Error('The app is not signed in');
      return state.scope;
    },
    /** Kills the app and launches it again, optionally at a later local `time`. */
    async restart(time?: string) {
      await screen.unmount();
      await controller?.dispose();
      if (time) device.setTime(time);
      await launch();
    },
    /** Sends the app to the background and returns, optionally at a later local `time`. */
    async returnFromBackground(time?: string) {
      await act(async () => {
        device.isForeground.set(false);
        if (time) device.setTime(time);
        device.isForeground.set(true);
      });
    },
    setOnline: (isOnline: boolean) => act(async () => device.isOnline.set(isOnline)),
  };
}
