import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoomImage } from '../../components/dollhouse';
import { Text } from '../../components/ui';
import type { RoomSummary } from '../../db/rooms';
import { getHouseState } from '../../domain/houseState';
import type { LocalDate } from '../../domain/localDate';
import { formatLastCleaned } from '../../locales/format';
import { radii, spacing } from '../../theme';

type RoomHeadingProps = { room: RoomSummary; today: LocalDate };

export function RoomHeading({ room, today }: RoomHeadingProps): ReactElement {
  const state = getHouseState(room.lastCleanedOn, today);

  return (
    <View>
      <RoomImage icon={room.icon} state={state} style={styles.image} />
      <Text variant="title">{room.name}</Text>
      <Text tone="secondary">{formatLastCleaned(room.lastCleanedOn, today)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', marginBottom: spacing.sm, borderRadius: radii.card },
});
