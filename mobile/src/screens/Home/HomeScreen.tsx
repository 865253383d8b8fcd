import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SignInRequiredNotice } from '../../components/account/SignInRequiredNotice';
import { PermissionOfferSheet } from '../../components/backup/PermissionOfferSheet';
import { RestoreProgress } from '../../components/backup/RestoreProgress';
import { CompanionMessage } from '../../components/companion';
import { QueryFallback } from '../../components/QueryFallback';
import { RoomSheet } from '../../components/rooms/RoomSheet';
import { Button, Screen } from '../../components/ui';
import { useRestoreState } from '../../hooks/backup';
import { useHouseState, useStreak } from '../../hooks/progress';
import { useRooms } from '../../hooks/rooms';
import { useSheetState } from '../../hooks/useSheetState';
import { translate } from '../../locales';
import { spacing } from '../../theme';
import { DollhouseViewport } from './DollhouseViewport';
import { HomeHeader } from './HomeHeader';
import { HomeRows } from './HomeRows';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const rooms = useRooms();
  const houseState = useHouseState();
  const streak = useStreak();
  const restore = useRestoreState();
  const roomSheet = useSheetState();

  if (!rooms.data || !houseState.data || !streak.data || !restore.data) {
    return (
      <Screen hasTabBar>
        <QueryFallback queries={[rooms, houseState, streak, restore]} />
      </Screen>
    );
  }

  const hasRooms = rooms.data.length > 0;
  const { progress, isPermissionOfferPending } = restore.data;
  const isRestoring = progress !== null;
  const needsFirstRoom = !hasRooms && !isRestoring;

  return (
    <Screen
      hasTabBar
      header={
        <HomeHeader
          houseState={houseState.data}
          streak={streak.data}
          hasRooms={hasRooms}
          isRestoring={isRestoring}
        />
      }
      contentStyle={styles.content}
    >
      <SignInRequiredNotice />
      <DollhouseViewport
        rooms={rooms.data}
        state={houseState.data}
        isCompanionInAttic={!needsFirstRoom}
        onRoomPress={(roomId) => navigation.navigate('RoomDetail', { roomId })}
      />
      {isRestoring && <RestoreProgress progress={progress} />}
      {needsFirstRoom && (
        <CompanionMessage pose="wave" message={translate('home.firstRoomPrompt')} />
      )}
      <View style={styles.actions}>
        {hasRooms ? (
          <Button
            label={translate('home.describeChore')}
            onPress={() => navigation.navigate('DescribeChore')}
          />
        ) : (
          <Button
            label={translate('rooms.add')}
            variant={isRestoring ? 'text' : 'primary'}
            onPress={roomSheet.open}
          />
        )}
        <HomeRows hasRooms={hasRooms} />
      </View>
      <RoomSheet isOpen={roomSheet.isOpen} onClose={roomSheet.close} />
      <PermissionOfferSheet isPending={isPermissionOfferPending} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.sm },
  actions: { gap: spacing.xxs },
});
