// gluestack parts are imported by module: the package index adds 1.5 MB of bytecode.
import { GluestackUIProvider } from '@gluestack-ui/themed/build/components/Provider';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import { radii, spacing, useTheme } from '../../theme';
import { type SheetTextInputComponent, SheetTextInputContext } from './sheetContext';
import { ToastProvider } from './ToastProvider';

type UiProviderProps = {
  /** The input that TextField renders inside a sheet. */
  SheetTextInput: SheetTextInputComponent;
  children: ReactNode;
};

export function UiProvider({ SheetTextInput, children }: UiProviderProps): ReactElement {
  const { colors, isDark } = useTheme();
  const config = useMemo(
    () => ({ aliases: {}, tokens: { colors, radii, space: spacing } }),
    [colors],
  );

  return (
    <GluestackUIProvider config={config} colorMode={isDark ? 'dark' : 'light'}>
      <SheetTextInputContext value={SheetTextInput}>
        <ToastProvider>{children}</ToastProvider>
      </SheetTextInputContext>
    </GluestackUIProvider>
  );
}
