import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useHasElapsed } from '../../hooks/useHasElapsed';
import { translate } from '../../locales';
import { motion, useTheme } from '../../theme';

type SheetBackdropProps = BottomSheetBackdropProps & { onPress: () => void };

/** Unlike BottomSheetBackdrop, a press only requests closing, so the sheet's owner can decline. */
export function SheetBackdrop({ animatedIndex, onPress }: SheetBackdropProps): ReactElement {
  const { colors } = useTheme();
  // The second tap of a double tap on the control that opened the sheet lands here.
  const isReady = useHasElapsed('mounted', motion.doubleTapIntervalMs);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: Math.min(animatedIndex.get() + 1, 1) }));

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, animatedStyle]}
    >
      <Pressable
        role="button"
        aria-label={translate('common.dismiss')}
        disabled={!isReady}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
