import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { motion, radii, sizes, spacing, useContentWidth, useTheme } from '../../theme';
import type { Action } from './action';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

type ToastProps = { message: string; action?: Action; onClose: () => void };

export function Toast({ message, action, onClose }: ToastProps): ReactElement {
  const { colors } = useTheme();
  const width = useContentWidth(spacing.md);
  useAnnouncement(message);

  useEffect(() => {
    const timeoutId = setTimeout(onClose, action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [action, onClose]);

  return (
    <Animated.View
      entering={FadeInUp.duration(motion.durationMs.fast)}
      style={[styles.toast, { width, backgroundColor: colors.onSurface }]}
    >
      <Text role="alert" tone="inverse" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            onClose();
            return action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="button" tone="inverse">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
});
