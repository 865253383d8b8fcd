import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { SheetProvider } from '../components/ui';
import { useTheme } from '../theme';

type ThemedNavigationContainerProps = { initialState?: InitialState; children: ReactNode };

export function ThemedNavigationContainer({
  initialState,
  children,
}: ThemedNavigationContainerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const theme: Theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background, primary: colors.accent },
  };

  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <SheetProvider>{children}</SheetProvider>
    </NavigationContainer>
  );
}
