import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRowPhotos } from '../../hooks/photos';
import { translate } from '../../locales';
import { joinFacts } from '../../locales/format';
import { sizes, spacing } from '../../theme';
import { Icon, Touchable } from '../ui';
import { PhotoThumbnail } from './PhotoThumbnail';

type SessionThumbnailsProps = { sessionId: string; title: string; onPress: () => void };

/** The trailing part of a history row: the session's photos, or a chevron if it has none. */
export function SessionThumbnails({
  sessionId,
  title,
  onPress,
}: SessionThumbnailsProps): ReactElement {
  const { before, after } = useRowPhotos(sessionId);
  if (!before && !after) {
    return <Icon name="chevron-forward" size={sizes.iconSmall} tone="secondary" />;
  }

  const hasUploadFailed = before?.hasUploadFailed || after?.hasUploadFailed;
  const label = joinFacts(
    translate('photos.historyLabel', { title }),
    hasUploadFailed ? translate('photos.notBackedUp') : null,
  );
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.thumbnails}>
      {before && <PhotoThumbnail photo={before} />}
      {after && <PhotoThumbnail photo={after} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnails: { flexDirection: 'row', gap: spacing.xxs },
});
