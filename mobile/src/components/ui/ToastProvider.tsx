import { createToastHook } from '@gluestack-ui/toast';
import { createContext, type PropsWithChildren, type ReactElement, useCallback } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequiredContext } from '../../context/useRequiredContext';
import { sizes, spacing } from '../../theme';
import type { Action } from './action';
import { Toast } from './Toast';

type ShowToast = (message: string, options?: { action?: Action }) => void;

const HEADER_HEIGHT = sizes.touchTarget + spacing.xl;

const ShowToastContext = createContext<ShowToast | null>(null);

/** Places the toast below the header, where it covers neither navigation nor the main action. */
function ToastContainer({ children }: PropsWithChildren): ReactElement {
  const { top } = useSafeAreaInsets();
  // gluestack's own SafeAreaView applies the top inset on iOS only.
  const paddingTop = HEADER_HEIGHT + (Platform.OS === 'android' ? top : 0);

  return <View style={[styles.container, { paddingTop }]}>{children}</View>;
}

function ToastPresence({ children }: PropsWithChildren): ReactElement {
  return <>{children}</>;
}

const useGluestackToast = createToastHook(ToastContainer, ToastPresence);

/** Provides one stable function, so showing a toast does not re-render the callers of `useToast`. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const { show, close, closeAll } = useGluestackToast();

  const showToast = useCallback<ShowToast>(
    (message, options) => {
      closeAll();
      show({
        placement: 'top',
        // Toast owns the timer, because gluestack does not clear its own on unmount.
        duration: null,
        render: ({ id }) => (
          <Toast message={message} action={options?.action} onClose={() => close(id)} />
        ),
      });
    },
    [show, close, closeAll],
  );

  return <ShowToastContext value={showToast}>{children}</ShowToastContext>;
}

export function useToast(): ShowToast {
  return useRequiredContext(ShowToastContext, 'UiProvider');
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
});
