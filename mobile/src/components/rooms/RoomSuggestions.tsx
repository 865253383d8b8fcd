import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Room } from '../../db/rooms';
import { listSuggestedRoomTypes } from '../../domain/roomSuggestions';
import type { RoomType } from '../../domain/roomType';
import { useCreateRoom } from '../../hooks/rooms';
import { translate } from '../../locales';
import { spacing } from '../../theme';
import { Chip, useAnnouncement } from '../ui';
import { useErrorToast } from '../useErrorToast';

type RoomSuggestionsProps = {
  /** Rooms to leave out. A room added here stays as a checked chip until `rooms` includes it. */
  rooms: readonly Room[];
  onCreate?: (roomId: string) => void;
};

export function getRoomTypeName(type: RoomType): string {
  return translate(`rooms.typeNames.${type}`);
}

export function RoomSuggestions({ rooms, onCreate }: RoomSuggestionsProps): ReactElement | null {
  const createRoom = useCreateRoom();
  const runWithErrorToast = useErrorToast();
  const [addedTypes, setAddedTypes] = useState<RoomType[]>([]);
  const lastAddedType = addedTypes.at(-1);
  useAnnouncement(
    lastAddedType && translate('rooms.added', { name: getRoomTypeName(lastAddedType) }),
  );

  async function addRoom(type: RoomType): Promise<void> {
    const roomId = await createRoom({ name: getRoomTypeName(type), icon: type });
    setAddedTypes((types) => [...types, type]);
    onCreate?.(roomId);
  }

  const suggestedTypes = listSuggestedRoomTypes(rooms);
  if (suggestedTypes.length === 0) return null;

  return (
    <View style={styles.chips}>
      {suggestedTypes.map((type) => {
        const isAdded = addedTypes.includes(type);
        return (
          <Chip
            key={type}
            label={getRoomTypeName(type)}
            icon={isAdded ? 'checkmark' : 'add'}
            isSelected={isAdded ? true : undefined}
            onPress={() => (isAdded ? undefined : runWithErrorToast(() => addRoom(type)))}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
