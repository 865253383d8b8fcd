import type { ReactElement } from 'react';

import { DeleteSheet } from '../../components/DeleteSheet';
import { RoomSheet } from '../../components/rooms/RoomSheet';
import { ActionSheet, IconButton } from '../../components/ui';
import type { Room } from '../../db/rooms';
import { useDeleteRoom } from '../../hooks/rooms';
import { useSheetState } from '../../hooks/useSheetState';
import { translate } from '../../locales';

type RoomMenuProps = { room: Room };

export function RoomMenu({ room }: RoomMenuProps): ReactElement {
  const deleteRoom = useDeleteRoom();
  const menu = useSheetState();
  const editSheet = useSheetState();
  const deleteSheet = useSheetState();

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={translate('roomDetail.roomOptions')}
        onPress={menu.open}
      />
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={room.name}
        actions={[
          {
            icon: 'create-outline',
            label: translate('roomDetail.editRoom'),
            onPress: editSheet.open,
          },
          {
            icon: 'trash-outline',
            label: translate('roomDetail.deleteRoom'),
            isDestructive: true,
            onPress: deleteSheet.open,
          },
        ]}
      />
      <RoomSheet isOpen={editSheet.isOpen} onClose={editSheet.close} room={room} />
      <DeleteSheet
        isOpen={deleteSheet.isOpen}
        onClose={deleteSheet.close}
        name={room.name}
        message={translate('roomDetail.deleteRoomMessage')}
        onDelete={() => deleteRoom(room.id)}
      />
    </>
  );
}
