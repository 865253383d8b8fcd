import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { HouseState } from '../../domain/houseState';
import type { RoomType } from '../../domain/roomType';
import { motion } from '../../theme';
import { artStyles, getCrossFade, ROOM_ASPECT_RATIO } from './artStyles';
import { CELL_IMAGES } from './generated/art';

type RoomImageProps = {
  icon: RoomType;
  state: HouseState;
  style?: StyleProp<ViewStyle>;
  isMirrored?: boolean;
};

export function getRoomImageSource(icon: RoomType, state: HouseState): number {
  return CELL_IMAGES[icon][state];
}

/** Decorative and 4:3. `style` sets the width and the corner radius. */
export function RoomImage({ icon, state, style, isMirrored }: RoomImageProps): ReactElement {
  return (
    <View aria-hidden style={[styles.container, style]}>
      <Image
        source={getRoomImageSource(icon, state)}
        recyclingKey={icon}
        transition={getCrossFade(motion.durationMs.regular)}
        accessibilityLabel=""
        style={[StyleSheet.absoluteFill, isMirrored && artStyles.mirrored]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { aspectRatio: ROOM_ASPECT_RATIO, overflow: 'hidden' },
});
