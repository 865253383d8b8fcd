import { useState, type ReactElement } from 'react';

import { DeleteSheet } from '../../components/DeleteSheet';
import { RoomSheet } from '../../components/rooms/RoomSheet';
import { ActionSheet, IconButton } from '../../components/ui';
import type { Room } from '../../db/rooms';
import { useDeleteRoom } from '../../hooks/rooms';
import { translate } from '../../locales';

type RoomMenuProps = { room: Room };

export function RoomMenu({ room }: RoomMenuProps): ReactElement {
  const deleteRoom = useDeleteRoom();
  const [openSheet, setOpenSheet] = useState<'menu' | 'edit' | 'delete' | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={translate('roomDetail.roomOptions')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={room.name}
        actions={[
          {
            icon: 'create-outline',
            label: translate('roomDetail.editRoom'),
            onPress: () => setOpenSheet('edit'),
          },
          {
            icon: 'trash-outline',
            label: translate('roomDetail.deleteRoom'),
            isDestructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      <RoomSheet isOpen={openSheet === 'edit'} onClose={closeSheet} room={room} />
      <DeleteSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        name={room.name}
        message={translate('roomDetail.deleteRoomMessage')}
        onDelete={() => deleteRoom(room.id)}
      />
    </>
  );
}
