import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSessionPhotos } from '../../hooks/photos';
import { translate } from '../../locales';
import { Button } from '../ui';
import { PhotoMenu } from './PhotoMenu';

type BeforePhotoOfferProps = { sessionId: string };

export function BeforePhotoOffer({ sessionId }: BeforePhotoOfferProps): ReactElement {
  const hasPhoto = useSessionPhotos(sessionId).data?.before !== undefined;

  return (
    <PhotoMenu target={{ sessionId, slot: 'before' }} hasPhoto={hasPhoto}>
      {(openMenu, isSaving) => (
        <Button
          variant="text"
          size="small"
          icon={hasPhoto ? 'checkmark-circle-outline' : 'camera-outline'}
          label={translate(hasPhoto ? 'photos.beforeAdded' : 'photos.add.before')}
          isLoading={isSaving}
          onPress={openMenu}
          style={styles.button}
        />
      )}
    </PhotoMenu>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
});
