import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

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
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </NavigationContainer>
  );
}
