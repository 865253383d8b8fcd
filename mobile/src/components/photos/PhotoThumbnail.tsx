import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { SessionPhoto } from '../../db/photos';
import type { StagedPhoto } from '../../db/stagedPhotos';
import { usePhotoUri } from '../../hooks/photos';
import { radii, sizes, spacing, useTheme } from '../../theme';
import { artStyles, ROOM_ASPECT_RATIO } from '../dollhouse/artStyles';
import { Icon } from '../ui';

type PhotoThumbnailProps = {
  /** Without a photo it is an empty frame. */
  photo: SessionPhoto | StagedPhoto | undefined;
  /** Overrides the size of a list row's thumbnail. */
  style?: StyleProp<ViewStyle>;
};

/** Decorative: the enclosing control carries the label. */
export function PhotoThumbnail({ photo, style }: PhotoThumbnailProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.frame, { backgroundColor: colors.surface }, style]}>
      {photo ? <ThumbnailImage photo={photo} /> : <Icon name="camera-outline" tone="accent" />}
      {photo && 'hasUploadFailed' in photo && photo.hasUploadFailed && (
        <View style={[styles.badge, { backgroundColor: colors.background }]}>
          <Icon name="cloud-offline-outline" size={spacing.sm} />
        </View>
      )}
    </View>
  );
}

function ThumbnailImage({ photo }: { photo: SessionPhoto | StagedPhoto }): ReactElement {
  const { data: uri } = usePhotoUri(photo, 'thumbnail');
  if (!uri) return <Icon name="image-outline" size={sizes.iconSmall} tone="secondary" />;
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      cachePolicy="memory"
      accessibilityLabel=""
      style={artStyles.fill}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    width: sizes.touchTarget * ROOM_ASPECT_RATIO,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    overflow: 'hidden',
  },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: spacing.xxs,
    borderTopLeftRadius: radii.thumbnail,
  },
});
