import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppShell } from './AppShell';
import { AuthProvider } from './context/AuthProvider';
import { ServicesContext } from './context/ServicesContext';
import type { Services } from './services/types';

type AppProps = {
  services: Services;
  /** Rendered above the screens, inside every provider. */
  overlay?: ReactNode;
};

export function App({ services, overlay }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <AuthProvider>
            <AppShell overlay={overlay} />
          </AuthProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
