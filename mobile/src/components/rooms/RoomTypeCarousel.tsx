import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ROOM_TYPES, type RoomType } from '../../domain/roomType';
import { translate } from '../../locales';
import { motion, radii, spacing, useTheme } from '../../theme';
import { RoomImage } from '../dollhouse';
import { IconButton, Text, Touchable } from '../ui';
import { getRoomTypeName } from './RoomSuggestions';

type RoomTypeCarouselProps = { value: RoomType; onChange: (type: RoomType) => void };

const NAMED_TYPES = ROOM_TYPES.filter((type) => type !== 'generic');
const MIDDLE_INDEX = Math.ceil(NAMED_TYPES.length / 2);
/** The default type sits in the middle, so the carousel opens with a picture on each side. */
const ORDERED_TYPES: RoomType[] = [
  ...NAMED_TYPES.slice(0, MIDDLE_INDEX),
  'generic',
  ...NAMED_TYPES.slice(MIDDLE_INDEX),
];
const ITEM_WIDTH = 136;
const LAST_INDEX = ORDERED_TYPES.length - 1;
const PAN_THRESHOLD = 10;
/** How far a flick carries, as seconds of travel at its release velocity. */
const FLICK_SECONDS = 0.15;

export function RoomTypeCarousel({ value, onChange }: RoomTypeCarouselProps): ReactElement {
  const { colors } = useTheme();
  const selectedIndex = ORDERED_TYPES.indexOf(value);
  const position = useSharedValue(selectedIndex);
  // A picture moves with the finger, so the end of a pan can also register as a press on it.
  const hasPanned = useSharedValue(false);
  useEffect(
    () => position.set(withSpring(selectedIndex, motion.spring)),
    [position, selectedIndex],
  );

  function selectIndex(index: number): void {
    const type = ORDERED_TYPES[index];
    if (type) onChange(type);
  }

  function selectPressedType(type: RoomType): void {
    if (!hasPanned.get()) onChange(type);
    hasPanned.set(false);
  }

  const panGesture = usePanGesture({
    activeOffsetX: [-PAN_THRESHOLD, PAN_THRESHOLD],
    failOffsetY: [-PAN_THRESHOLD, PAN_THRESHOLD],
    onUpdate: ({ changeX }) => {
      'worklet';
      hasPanned.set(true);
      position.set(clamp(position.get() - changeX / ITEM_WIDTH, 0, LAST_INDEX));
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      const projectedPosition = position.get() - (velocityX * FLICK_SECONDS) / ITEM_WIDTH;
      const index = clamp(Math.round(projectedPosition), 0, LAST_INDEX);
      position.set(withSpring(index, motion.spring));
      scheduleOnRN(selectIndex, index);
    },
  });
  const trackStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (LAST_INDEX / 2 - position.get()) * ITEM_WIDTH }],
  }));

  return (
    <View>
      <GestureDetector gesture={panGesture}>
        <View style={styles.viewport}>
          <Animated.View
            role="radiogroup"
            aria-label={translate('rooms.pictureLabel')}
            style={[styles.track, trackStyle]}
          >
            {ORDERED_TYPES.map((type) => (
              <Touchable
                key={type}
                role="radio"
                aria-label={translate('rooms.pictureOption', { name: getRoomTypeName(type) })}
                aria-checked={type === value}
                onPressIn={() => hasPanned.set(false)}
                onPress={() => selectPressedType(type)}
                style={[styles.item, type === value && { borderColor: colors.accent }]}
              >
                <RoomImage icon={type} state={1} style={styles.image} />
              </Touchable>
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <IconButton
          variant="plain"
          icon="chevron-back"
          label={translate('rooms.previousPicture')}
          isDisabled={selectedIndex === 0}
          onPress={() => selectIndex(selectedIndex - 1)}
        />
        <Text aria-live="polite" variant="buttonSmall" align="center" style={styles.caption}>
          {getRoomTypeName(value)}
        </Text>
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label={translate('rooms.nextPicture')}
          isDisabled={selectedIndex === LAST_INDEX}
          onPress={() => selectIndex(selectedIndex + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { alignItems: 'center', overflow: 'hidden', marginHorizontal: -spacing.screenInset },
  track: { flexDirection: 'row', width: ITEM_WIDTH * ORDERED_TYPES.length },
  item: {
    width: ITEM_WIDTH,
    padding: 3,
    borderWidth: 3,
    borderColor: 'transparent',
    borderRadius: radii.card,
  },
  image: { width: '100%', borderRadius: radii.field, pointerEvents: 'none' },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  caption: { minWidth: ITEM_WIDTH, flexShrink: 1 },
});
