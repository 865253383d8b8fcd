import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoomSheet } from '../../components/rooms/RoomSheet';
import { RoomSuggestions } from '../../components/rooms/RoomSuggestions';
import { Chip, ChipGroup, ErrorText, SectionHeader } from '../../components/ui';
import type { Room } from '../../db/rooms';
import { useSheetState } from '../../hooks/useSheetState';
import { translate } from '../../locales';
import { spacing } from '../../theme';

type RoomPickerProps = {
  rooms: Room[];
  roomId: string | null;
  error: string | null;
  onChange: (roomId: string | null) => void;
};

export function RoomPicker({ rooms, roomId, error, onChange }: RoomPickerProps): ReactElement {
  const sheet = useSheetState();
  const addChip = <Chip icon="add" label={translate('generation.addRoom')} onPress={sheet.open} />;

  return (
    <View style={styles.picker}>
      <SectionHeader title={translate('generation.room')} />
      {error !== null && <ErrorText message={error} />}
      {rooms.length === 0 && <RoomSuggestions rooms={rooms} onCreate={onChange} />}
      <ChipGroup
        label={translate('generation.room')}
        options={rooms.map(({ id, name }) => ({ value: id, label: name }))}
        value={roomId}
        onChange={onChange}
        trailing={addChip}
      />
      <RoomSheet isOpen={sheet.isOpen} onClose={sheet.close} onCreate={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs },
});
