import type { AccountScope } from '../accountScope';
import { findSessionPhotos } from '../db/photos';
import { getRoomSummary } from '../db/rooms';
import type { Session } from '../db/sessions';
import { toLocalDate } from '../domain/localDate';
import type { RoomType } from '../domain/roomType';
import { getDurationMinutes } from '../domain/session';
import { selectSharePanels, type SharePanel } from '../domain/shareImage';
import { loadPhotoUri } from './photos/downloads';

export interface ShareContent {
  title: string;
  minuteCount: number;
  roomType: RoomType;
  panels: SharePanel[];
}

/** Downloads the photos that this device lacks, and rejects if that fails. */
export async function loadShareContent(
  scope: AccountScope,
  session: Session,
): Promise<ShareContent> {
  const today = toLocalDate(scope.services.clock.now());
  const room = await scope.database.read((executor) =>
    getRoomSummary(executor, session.roomId, today),
  );

  const photos = await scope.database.read((executor) => findSessionPhotos(executor, session.id));
  const after = photos.after ? await loadPhotoUri(scope, photos.after, 'full') : null;
  const before = after && photos.before ? await loadPhotoUri(scope, photos.before, 'full') : null;
  return {
    title: session.planTitle,
    minuteCount: getDurationMinutes(session),
    roomType: room.icon,
    panels: selectSharePanels({ before, after }, session.initialRoomState),
  };
}
