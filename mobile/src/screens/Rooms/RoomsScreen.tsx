import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { RestoreProgress } from '../../components/backup/RestoreProgress';
import { Companion } from '../../components/companion';
import { QueryFallback } from '../../components/QueryFallback';
import { RoomSheet } from '../../components/rooms/RoomSheet';
import { EmptyState, Screen, ScreenHeader, useTabBarInset } from '../../components/ui';
import { useRestoreState } from '../../hooks/backup';
import { useRooms } from '../../hooks/rooms';
import { useSheetState } from '../../hooks/useSheetState';
import { useToday } from '../../hooks/useToday';
import { translate } from '../../locales';
import { RoomRow } from './RoomRow';

const COMPANION_SIZE = 140;

export function RoomsScreen(): ReactElement {
  const navigation = useNavigation();
  const rooms = useRooms();
  const restore = useRestoreState();
  const today = useToday();
  const tabBarInset = useTabBarInset();
  const roomSheet = useSheetState();
  const roomCount = rooms.data?.length ?? 0;
  const restoreProgress = restore.data?.progress;

  return (
    <>
      <Screen
        hasTabBar
        isScrollable={roomCount === 0}
        header={<ScreenHeader title={translate('rooms.title')} />}
      >
        {!(rooms.data && restore.data) && <QueryFallback queries={[rooms, restore]} />}
        {typeof restoreProgress === 'number' && <RestoreProgress progress={restoreProgress} />}
        {rooms.data?.length === 0 && restoreProgress === null && (
          <EmptyState
            illustration={<Companion pose="wave" size={COMPANION_SIZE} />}
            title={translate('rooms.emptyTitle')}
            message={translate('rooms.emptyMessage')}
            action={{ label: translate('rooms.addFirst'), onPress: roomSheet.open }}
          />
        )}
        {roomCount > 0 && restore.data && (
          <FlashList
            data={rooms.data}
            keyExtractor={(room) => room.id}
            showsVerticalScrollIndicator={false}
            contentContainerStyle={{ paddingBottom: tabBarInset }}
            renderItem={({ item: room, index }) => (
              <RoomRow
                room={room}
                today={today}
                hasSeparator={index < roomCount - 1}
                onPress={() => navigation.navigate('RoomDetail', { roomId: room.id })}
              />
            )}
          />
        )}
      </Screen>
      {/* Outside Screen, whose body remounts when the first room changes `isScrollable`. */}
      <RoomSheet isOpen={roomSheet.isOpen} onClose={roomSheet.close} />
    </>
  );
}
