import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMoveStagedPhoto, useStagedPhoto } from '../../hooks/photos';
import { translate } from '../../locales';
import { spacing } from '../../theme';
import { ListRow, Spinner } from '../ui';
import { useErrorToast } from '../useErrorToast';
import { PhotoMenu } from './PhotoMenu';
import { PhotoThumbnail } from './PhotoThumbnail';

type BeforePhotoRowProps = { roomId: string };

/** The before photo of the chore being described. It follows a change of `roomId`. */
export function BeforePhotoRow({ roomId }: BeforePhotoRowProps): ReactElement {
  const { data: photo } = useStagedPhoto(roomId);
  const moveStagedPhoto = useMoveStagedPhoto();
  const runWithErrorToast = useErrorToast();
  const previousRoomIdRef = useRef(roomId);

  useEffect(() => {
    const previousRoomId = previousRoomIdRef.current;
    previousRoomIdRef.current = roomId;
    if (previousRoomId === roomId) return;
    void runWithErrorToast(() => moveStagedPhoto(previousRoomId, roomId));
  }, [roomId, moveStagedPhoto, runWithErrorToast]);

  return (
    <PhotoMenu target={{ roomId }} hasPhoto={Boolean(photo)}>
      {(openMenu, isSaving) => (
        <View style={styles.container}>
          <ListRow
            icon={photo ? undefined : 'camera-outline'}
            leading={photo && <PhotoThumbnail photo={photo} />}
            title={translate('photos.slot.before')}
            value={translate(photo ? 'photos.added' : 'photos.optional')}
            trailing={isSaving && <Spinner />}
            onPress={openMenu}
            hasChevron={!isSaving}
            hasSeparator
          />
        </View>
      )}
    </PhotoMenu>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.xs },
});
