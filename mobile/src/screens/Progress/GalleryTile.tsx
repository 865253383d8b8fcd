import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROOM_ASPECT_RATIO } from '../../components/dollhouse/artStyles';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { Text, Touchable } from '../../components/ui';
import type { GalleryEntry } from '../../db/progress';
import type { LocalDate } from '../../domain/localDate';
import { useRowPhotos } from '../../hooks/photos';
import { translate } from '../../locales';
import { formatPastDay, joinFacts } from '../../locales/format';
import { radii, spacing } from '../../theme';

type GalleryTileProps = { entry: GalleryEntry; today: LocalDate; onPress: () => void };

export const TILE_PADDING = spacing.sm / 2;

export function GalleryTile({ entry, today, onPress }: GalleryTileProps): ReactElement {
  const { before, after } = useRowPhotos(entry.id);
  const day = formatPastDay(entry.completedOn, today);

  return (
    <Touchable
      aria-label={joinFacts(translate('photos.historyLabel', { title: entry.planTitle }), day)}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.frame}>
        {before && <PhotoThumbnail photo={before} style={styles.photo} />}
        {after && <PhotoThumbnail photo={after} style={styles.photo} />}
      </View>
      <Text variant="buttonSmall" numberOfLines={2}>
        {entry.planTitle}
      </Text>
      <Text variant="secondary">{day}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: TILE_PADDING, paddingVertical: spacing.xs },
  frame: {
    flexDirection: 'row',
    gap: spacing.xxs / 2,
    aspectRatio: ROOM_ASPECT_RATIO,
    marginBottom: spacing.xs,
    borderRadius: radii.field,
    overflow: 'hidden',
  },
  photo: { flex: 1, height: '100%', borderRadius: 0 },
});
