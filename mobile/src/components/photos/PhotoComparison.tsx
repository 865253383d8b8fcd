import type { ReactElement } from 'react';

import type { Photo } from '../../db/photos';
import { usePhotoUri, useSessionPhotos } from '../../hooks/photos';
import { BeforeAfterSlider } from '../dollhouse';
import { PhotoFrame } from './PhotoFrame';
import { PhotoPlaceholder } from './PhotoPlaceholder';
import { SinglePhoto } from './SinglePhoto';

type PhotoComparisonProps = {
  sessionId: string;
  /** Shown if the session has no photo. */
  fallback: ReactElement;
};

/** Shows both of a session's photos under a divider, or the one that it has. */
export function PhotoComparison({ sessionId, fallback }: PhotoComparisonProps): ReactElement {
  const { data: photos, isPending } = useSessionPhotos(sessionId);
  if (isPending) return <PhotoFrame>{null}</PhotoFrame>;

  if (photos?.before && photos.after) {
    return <PhotoPair before={photos.before} after={photos.after} />;
  }
  const photo = photos?.before ?? photos?.after;
  return photo ? <SinglePhoto photo={photo} /> : fallback;
}

function PhotoPair({ before, after }: { before: Photo; after: Photo }): ReactElement {
  const beforeQuery = usePhotoUri(before, 'full');
  const afterQuery = usePhotoUri(after, 'full');

  if (beforeQuery.data && afterQuery.data) {
    return (
      <BeforeAfterSlider before={{ uri: beforeQuery.data }} after={{ uri: afterQuery.data }} />
    );
  }
  if (afterQuery.data && !beforeQuery.isPending) return <SinglePhoto photo={after} />;
  if (beforeQuery.data && !afterQuery.isPending) return <SinglePhoto photo={before} />;
  return <PhotoPlaceholder query={afterQuery.data ? beforeQuery : afterQuery} />;
}
