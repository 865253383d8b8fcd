import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDollhouseLayout, HOUSE_WIDTH, type DollhouseRoom } from '../../domain/dollhouseLayout';
import type { HouseState } from '../../domain/houseState';
import { translate } from '../../locales';
import { motion } from '../../theme';
import { AmbientSparkles } from './AmbientSparkles';
import { getBoundsStyle, getCrossFade } from './artStyles';
import { DecorativeOverlay } from './DecorativeOverlay';
import { DollhouseCellView } from './DollhouseCellView';
import { FRAME_PATHS, HOUSE_IMAGES } from './generated/art';
import { Smoke } from './Smoke';
import { VectorArt } from './VectorArt';

type DollhouseProps = {
  rooms: readonly DollhouseRoom[];
  state: HouseState;
  width: number;
  onRoomPress?: (roomId: string) => void;
  isCompanionInAttic?: boolean;
  /** Shows only the floor that holds this room. */
  focusRoomId?: string;
};

const WALL_COLOR = FRAME_PATHS[1].fill;

export function getHouseStateName(state: HouseState): string {
  return translate(`dollhouse.stateNames.${state}`);
}

export function Dollhouse({
  rooms,
  state,
  width,
  onRoomPress,
  isCompanionInAttic = false,
  focusRoomId,
}: DollhouseProps): ReactElement {
  const layout = getDollhouseLayout(rooms, focusRoomId);
  const scale = width / HOUSE_WIDTH;

  return (
    <View style={{ width, height: layout.height * scale }}>
      <View style={[getBoundsStyle(layout.backing, scale), { backgroundColor: WALL_COLOR }]} />
      {/* A sibling of the room buttons: an accessible parent would hide them. */}
      <View
        accessible
        role="img"
        aria-label={translate('dollhouse.label', { stateName: getHouseStateName(state) })}
        style={StyleSheet.absoluteFill}
      />
      {layout.cells.map((cell) => (
        <DollhouseCellView
          key={cell.room?.id ?? cell.type}
          cell={cell}
          state={state}
          scale={scale}
          onRoomPress={onRoomPress}
        />
      ))}
      <DecorativeOverlay>
        <Smoke scale={scale} />
        <Image
          source={isCompanionInAttic ? HOUSE_IMAGES.roofWithCompanion : HOUSE_IMAGES.roof}
          transition={getCrossFade(motion.durationMs.slow)}
          contentFit="fill"
          accessibilityLabel=""
          style={getBoundsStyle(layout.roof, scale)}
        />
        {layout.frames.map((bounds) => (
          <View key={bounds.y} style={getBoundsStyle(bounds, scale)}>
            <VectorArt paths={FRAME_PATHS} viewBox={{ ...bounds, y: 0 }} />
          </View>
        ))}
        <Image
          source={HOUSE_IMAGES.ground}
          contentFit="fill"
          accessibilityLabel=""
          style={getBoundsStyle(layout.ground, scale)}
        />
        {state === 1 && <AmbientSparkles scale={scale} />}
      </DecorativeOverlay>
    </View>
  );
}
