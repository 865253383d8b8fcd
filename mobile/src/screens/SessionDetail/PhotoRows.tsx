import type { ReactElement } from 'react';

import { PhotoMenu } from '../../components/photos/PhotoMenu';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { RetryUploadsButton } from '../../components/photos/RetryUploadsButton';
import { ErrorState, ListRow, Spinner } from '../../components/ui';
import type { SessionPhoto } from '../../db/photos';
import { PHOTO_SLOTS, type PhotoAddress } from '../../domain/photo';
import { useSessionPhotos } from '../../hooks/photos';
import { translate } from '../../locales';

type PhotoRowsProps = { sessionId: string };

export function PhotoRows({ sessionId }: PhotoRowsProps): ReactElement | ReactElement[] {
  const { data: photos, isError, refetch } = useSessionPhotos(sessionId);
  if (isError) return <ErrorState onRetry={refetch} />;
  if (photos === undefined) return [];
  return PHOTO_SLOTS.map((slot) => (
    <PhotoRow key={slot} address={{ sessionId, slot }} photo={photos[slot]} />
  ));
}

type PhotoRowProps = { address: PhotoAddress; photo: SessionPhoto | undefined };

function PhotoRow({ address, photo }: PhotoRowProps): ReactElement {
  const { slot } = address;

  return (
    <PhotoMenu target={address} hasPhoto={photo !== undefined}>
      {(openMenu, isSaving) => (
        <ListRow
          leading={<PhotoThumbnail photo={photo} />}
          title={translate(photo ? `photos.slot.${slot}` : `photos.add.${slot}`)}
          subtitle={photo?.hasUploadFailed ? translate('photos.notBackedUp') : undefined}
          tone={photo ? 'primary' : 'accent'}
          trailing={isSaving ? <Spinner /> : photo?.hasUploadFailed && <RetryUploadsButton />}
          onPress={openMenu}
          hasChevron={photo?.hasUploadFailed === false && !isSaving}
          hasSeparator={slot === 'before'}
        />
      )}
    </PhotoMenu>
  );
}
