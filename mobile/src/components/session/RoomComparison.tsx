import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Session } from '../../db/sessions';
import { useRooms } from '../../hooks/rooms';
import { translate } from '../../locales';
import { radii } from '../../theme';
import { BeforeAfterSlider, getRoomImageSource, RoomImage } from '../dollhouse';

type RoomComparisonProps = { session: Session };

/** Compares the room's art at the session's start with state 1, unless they are the same. */
export function RoomComparison({ session }: RoomComparisonProps): ReactElement | null {
  const room = useRooms().data?.find(({ id }) => id === session.roomId);
  if (room === undefined) return null;

  if (session.initialRoomState === 1) {
    return (
      <View
        accessible
        role="img"
        aria-label={translate('celebration.roomLabel', { name: room.name })}
      >
        <RoomImage icon={room.icon} state={1} style={styles.image} />
      </View>
    );
  }
  return (
    <BeforeAfterSlider
      before={getRoomImageSource(room.icon, session.initialRoomState)}
      after={getRoomImageSource(room.icon, 1)}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', borderRadius: radii.card },
});
