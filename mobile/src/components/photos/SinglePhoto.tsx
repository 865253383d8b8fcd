import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import type { Photo } from '../../db/photos';
import { usePhotoUri } from '../../hooks/photos';
import { translate } from '../../locales';
import { artStyles } from '../dollhouse/artStyles';
import { PhotoLabel } from '../dollhouse/PhotoLabel';
import { PhotoFrame } from './PhotoFrame';
import { PhotoPlaceholder } from './PhotoPlaceholder';

type SinglePhotoProps = { photo: Photo };

export function SinglePhoto({ photo }: SinglePhotoProps): ReactElement {
  const query = usePhotoUri(photo, 'full');
  if (!query.data) return <PhotoPlaceholder query={query} />;

  return (
    <PhotoFrame>
      <Image
        accessible
        role="img"
        accessibilityLabel={translate(`photos.slot.${photo.slot}`)}
        source={{ uri: query.data }}
        cachePolicy="memory"
        style={artStyles.fill}
      />
      <PhotoLabel slot={photo.slot} />
    </PhotoFrame>
  );
}
