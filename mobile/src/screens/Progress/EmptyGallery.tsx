import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoomImage } from '../../components/dollhouse';
import { EmptyState } from '../../components/ui';
import { translate } from '../../locales';
import { radii, spacing, useTheme } from '../../theme';

const PICTURE_WIDTH = 116;

export function EmptyGallery(): ReactElement {
  const { colors } = useTheme();
  const pictureStyle = [styles.picture, { borderColor: colors.background }];

  return (
    <EmptyState
      illustration={
        <View style={styles.pictures}>
          <RoomImage icon="living-room" state={4} style={[pictureStyle, styles.before]} />
          <RoomImage icon="living-room" state={1} style={[pictureStyle, styles.after]} />
        </View>
      }
      title={translate('progress.noPhotosTitle')}
      message={translate('progress.noPhotosMessage')}
    />
  );
}

const styles = StyleSheet.create({
  pictures: { flexDirection: 'row', marginBottom: spacing.sm },
  picture: { width: PICTURE_WIDTH, borderWidth: spacing.xxs, borderRadius: radii.field },
  before: { transform: [{ rotate: '-6deg' }] },
  after: { marginLeft: -spacing.lg, transform: [{ rotate: '5deg' }] },
});
