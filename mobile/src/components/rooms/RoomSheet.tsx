import type { ReactElement } from 'react';

import type { Room } from '../../db/rooms';

type RoomSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  room?: Room;
  onCreate?: (roomId: string) => void;
};

export function RoomSheet(_props: RoomSheetProps): ReactElement | null {
  return null;
}
