import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RoomImage } from '../../components/dollhouse';
import { ListRow } from '../../components/ui';
import type { RoomSummary } from '../../db/rooms';
import { getHouseState } from '../../domain/houseState';
import type { LocalDate } from '../../domain/localDate';
import { translate } from '../../locales';
import { formatLastCleaned, joinFacts } from '../../locales/format';
import { radii, spacing, useIsLargeText } from '../../theme';

type RoomRowProps = {
  room: RoomSummary;
  today: LocalDate;
  hasSeparator: boolean;
  onPress: () => void;
};

const IMAGE_WIDTHS = { regular: 96, largeText: 56 };

export function RoomRow({ room, today, ...rowProps }: RoomRowProps): ReactElement {
  const { name, icon, lastCleanedOn, planCount } = room;
  const width = IMAGE_WIDTHS[useIsLargeText() ? 'largeText' : 'regular'];

  return (
    <ListRow
      {...rowProps}
      isStrong
      hasChevron
      title={name}
      subtitle={joinFacts(
        formatLastCleaned(lastCleanedOn, today),
        planCount > 0 ? translate('rooms.planCount', { count: planCount }) : null,
      )}
      leading={
        <RoomImage
          icon={icon}
          state={getHouseState(lastCleanedOn, today)}
          style={[styles.image, { width }]}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  image: { marginVertical: spacing.xxs, borderRadius: radii.field },
});
