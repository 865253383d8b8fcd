import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROOM_ASPECT_RATIO } from '../../components/dollhouse/artStyles';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { Text, Touchable } from '../../components/ui';
import type { GalleryEntry } from '../../db/progress';
import type { LocalDate } from '../../domain/localDate';
import { useSessionPhotos } from '../../hooks/photos';
import { translate } from '../../locales';
import { formatPastDay, joinFacts } from '../../locales/format';
import { radii, spacing, useTheme } from '../../theme';

type GalleryTileProps = { entry: GalleryEntry; today: LocalDate; onPress: () => void };

export const TILE_PADDING = spacing.sm / 2;

/** Shows the left half of the before photo beside the right half of the after photo. */
export function GalleryTile({ entry, today, onPress }: GalleryTileProps): ReactElement {
  const { colors } = useTheme();
  const { data, isPlaceholderData } = useSessionPhotos(entry.id);
  // In a recycled tile, placeholder data belongs to another session.
  const { before, after } = (isPlaceholderData ? undefined : data) ?? {};
  const basePhoto = after ?? before;
  const day = formatPastDay(entry.completedOn, today);

  return (
    <Touchable
      aria-label={joinFacts(translate('photos.historyLabel', { title: entry.planTitle }), day)}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.frame, { backgroundColor: colors.surface }]}>
        {basePhoto && <PhotoThumbnail photo={basePhoto} style={styles.basePhoto} />}
        {before && after && (
          <>
            <View style={styles.leftHalf}>
              <PhotoThumbnail photo={before} style={styles.croppedPhoto} />
            </View>
            <View style={[styles.divider, { backgroundColor: colors.onPhotoLabel }]} />
          </>
        )}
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
    aspectRatio: ROOM_ASPECT_RATIO,
    marginBottom: spacing.xs,
    borderRadius: radii.field,
    overflow: 'hidden',
  },
  basePhoto: { width: '100%', height: '100%' },
  leftHalf: { position: 'absolute', width: '50%', height: '100%', overflow: 'hidden' },
  croppedPhoto: { width: '200%', height: '100%' },
  divider: { position: 'absolute', left: '50%', width: 2, height: '100%', marginLeft: -1 },
});
