import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { DollhouseCell } from '../../domain/dollhouseLayout';
import type { HouseState } from '../../domain/houseState';
import { motion } from '../../theme';
import { artStyles, getBoundsStyle, getCrossFade } from './artStyles';
import { DecorativeOverlay } from './DecorativeOverlay';
import { CELL_IMAGES } from './generated/art';

type DollhouseCellViewProps = {
  cell: DollhouseCell;
  state: HouseState;
  scale: number;
  onRoomPress?: (roomId: string) => void;
};

export function DollhouseCellView({
  cell: { type, room, isMirrored, bounds },
  state,
  scale,
  onRoomPress,
}: DollhouseCellViewProps): ReactElement {
  return (
    <View style={getBoundsStyle(bounds, scale)}>
      <DecorativeOverlay>
        <Image
          source={CELL_IMAGES[type][state]}
          transition={getCrossFade(motion.durationMs.slow)}
          contentFit="fill"
          accessibilityLabel=""
          style={[artStyles.fill, isMirrored && artStyles.mirrored]}
        />
      </DecorativeOverlay>
      {room && onRoomPress && (
        <Pressable
          role="button"
          aria-label={room.name}
          onPress={() => onRoomPress(room.id)}
          style={({ pressed }) => [artStyles.fill, pressed && styles.pressed]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The art is the same in both colour schemes, so its highlight is too.
  pressed: { backgroundColor: 'rgba(255, 255, 255, 0.35)' },
});
