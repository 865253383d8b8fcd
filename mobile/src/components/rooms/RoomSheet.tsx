import { useState, type ReactElement } from 'react';

import type { Room } from '../../db/rooms';
import { listSuggestedRoomTypes } from '../../domain/roomSuggestions';
import { useCreateRoom, useRooms, useUpdateRoom } from '../../hooks/rooms';
import { useOpenCount } from '../../hooks/useOpenCount';
import { translate } from '../../locales';
import { Button, Sheet, Text, TextField } from '../ui';
import { RoomSuggestions } from './RoomSuggestions';
import { RoomTypeCarousel } from './RoomTypeCarousel';
import { useRoomForm } from './useRoomForm';

type RoomSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  /** The room to edit. Without it the sheet adds rooms. */
  room?: Room;
  /** For a caller that needs one room: the sheet then closes after a suggestion too. */
  onCreate?: (roomId: string) => void;
};

/** Mounts a new form for each opening. */
export function RoomSheet(props: RoomSheetProps): ReactElement | null {
  const rooms = useRooms();
  const openCount = useOpenCount(props.isOpen);

  if (openCount === 0 || rooms.isPending) return null;
  return <RoomFormSheet key={openCount} {...props} rooms={rooms.data ?? []} />;
}

type RoomFormSheetProps = RoomSheetProps & { rooms: readonly Room[] };

function RoomFormSheet({
  isOpen,
  onClose,
  room,
  rooms,
  onCreate,
}: RoomFormSheetProps): ReactElement {
  const createRoom = useCreateRoom();
  const updateRoom = useUpdateRoom();
  // Suggestions keep their positions while the sheet is open, so quick taps hit their targets.
  const [initialRooms] = useState(rooms);
  const form = useRoomForm(room, async (input) => {
    if (room) {
      await updateRoom(room.id, input);
      onClose();
    } else {
      closeWithRoom(await createRoom(input));
    }
  });

  function closeWithRoom(roomId: string): void {
    onCreate?.(roomId);
    onClose();
  }

  const hasSuggestions = !room && listSuggestedRoomTypes(initialRooms).length > 0;
  const isFinished = !room && !form.isDirty && rooms.length > initialRooms.length;
  const submitLabel = translate(room ? 'common.save' : 'rooms.create');

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={translate(room ? 'rooms.editTitle' : 'rooms.add')}
      hasUnsavedChanges={form.isDirty}
      footer={
        <Button
          label={isFinished ? translate('rooms.done') : submitLabel}
          onPress={isFinished ? onClose : form.submit}
        />
      }
    >
      {hasSuggestions && (
        <>
          <Text tone="secondary">{translate('rooms.suggestionsHint')}</Text>
          <RoomSuggestions rooms={initialRooms} onCreate={onCreate && closeWithRoom} />
        </>
      )}
      <TextField
        label={translate('rooms.nameLabel')}
        placeholder={translate('rooms.namePlaceholder')}
        value={form.name}
        onChangeText={form.changeName}
        error={form.error}
        autoCapitalize="sentences"
        returnKeyType="done"
      />
      <RoomTypeCarousel value={form.icon} onChange={form.changeIcon} />
    </Sheet>
  );
}
