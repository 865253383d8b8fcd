import Ionicons from '@expo/vector-icons/Ionicons';
import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { translate } from '../../locales';
import { artStyles, ROOM_ASPECT_RATIO } from './artStyles';
import { DecorativeOverlay } from './DecorativeOverlay';
import { useDividerPosition } from './useDividerPosition';

type BeforeAfterSliderProps = { before: ImageSource | number; after: ImageSource | number };

const STEP_PERCENT = 25;
const HANDLE_SIZE = 44;
const DIVIDER_WIDTH = 3;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
// Drawn over photos, so independent of the colour scheme.
const OVERLAY_COLORS = { light: '#FFFFFF', dark: '#10151F', scrim: 'rgba(16, 21, 31, 0.72)' };

export function BeforeAfterSlider({ before, after }: BeforeAfterSliderProps): ReactElement {
  const { position, settledPosition, gesture, moveDivider, handleLayout } = useDividerPosition();

  // The clip and its content move in opposite directions, which crops without a layout pass.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${position.get() - 100}%` }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${100 - position.get()}%` }],
  }));
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${position.get() - 50}%` }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={translate('dollhouse.comparisonLabel')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={settledPosition}
        aria-valuetext={translate('dollhouse.comparisonValue', { percent: settledPosition })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
          moveDivider(settledPosition + direction * STEP_PERCENT);
        }}
        onLayout={handleLayout}
        style={styles.container}
      >
        <DecorativeOverlay>
          <Image source={after} accessibilityLabel="" style={artStyles.fill} />
          <Text maxFontSizeMultiplier={1.5} style={[styles.label, styles.afterLabel]}>
            {translate('dollhouse.after')}
          </Text>
          <Animated.View style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}>
            <Animated.View style={[artStyles.fill, contentStyle]}>
              <Image source={before} accessibilityLabel="" style={artStyles.fill} />
              <Text maxFontSizeMultiplier={1.5} style={[styles.label, styles.beforeLabel]}>
                {translate('dollhouse.before')}
              </Text>
            </Animated.View>
          </Animated.View>
          <Animated.View style={[StyleSheet.absoluteFill, styles.divider, dividerStyle]}>
            <View style={styles.dividerLine} />
            <View style={styles.handle}>
              <Ionicons name="code-outline" size={22} color={OVERLAY_COLORS.dark} />
            </View>
          </Animated.View>
        </DecorativeOverlay>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    aspectRatio: ROOM_ASPECT_RATIO,
    borderRadius: 20,
    overflow: 'hidden',
  },
  clip: { overflow: 'hidden' },
  label: {
    position: 'absolute',
    bottom: 12,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: 14,
    overflow: 'hidden',
    backgroundColor: OVERLAY_COLORS.scrim,
    color: OVERLAY_COLORS.light,
    fontSize: 14,
    fontWeight: '600',
  },
  beforeLabel: { left: 12 },
  afterLabel: { right: 12 },
  divider: { alignItems: 'center', justifyContent: 'center' },
  dividerLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: DIVIDER_WIDTH,
    backgroundColor: OVERLAY_COLORS.light,
  },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: HANDLE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: OVERLAY_COLORS.light,
    boxShadow: '0 2px 8px rgba(16, 21, 31, 0.3)',
  },
});
