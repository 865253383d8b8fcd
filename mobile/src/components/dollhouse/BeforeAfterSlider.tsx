import Ionicons from '@expo/vector-icons/Ionicons';
import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { translate } from '../../locales';
import { radii, sizes, useTheme } from '../../theme';
import { artStyles, ROOM_ASPECT_RATIO } from './artStyles';
import { DecorativeOverlay } from './DecorativeOverlay';
import { PhotoLabel } from './PhotoLabel';
import { useDividerPosition } from './useDividerPosition';

type BeforeAfterSliderProps = { before: ImageSource | number; after: ImageSource | number };

const STEP_PERCENT = 25;
const DIVIDER_WIDTH = 3;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function BeforeAfterSlider({ before, after }: BeforeAfterSliderProps): ReactElement {
  const { colors } = useTheme();
  const { position, settledPosition, gesture, moveDivider, handleLayout } = useDividerPosition();
  const dividerColors = { backgroundColor: colors.onPhotoLabel };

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
        style={[styles.container, { backgroundColor: colors.surface }]}
      >
        <DecorativeOverlay>
          <Image source={after} cachePolicy="memory" accessibilityLabel="" style={artStyles.fill} />
          <PhotoLabel slot="after" />
          <Animated.View style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}>
            <Animated.View style={[artStyles.fill, contentStyle]}>
              <Image
                source={before}
                cachePolicy="memory"
                accessibilityLabel=""
                style={artStyles.fill}
              />
              <PhotoLabel slot="before" />
            </Animated.View>
          </Animated.View>
          <Animated.View style={[StyleSheet.absoluteFill, styles.divider, dividerStyle]}>
            <View style={[styles.dividerLine, dividerColors]} />
            <View style={[styles.handle, dividerColors]}>
              <Ionicons name="code-outline" size={sizes.icon} color={colors.photoLabel} />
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
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  clip: { overflow: 'hidden' },
  divider: { alignItems: 'center', justifyContent: 'center' },
  dividerLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: DIVIDER_WIDTH,
  },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
