import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScreenHeader, SectionHeader, Text, useBottomInset } from '../../components/ui';
import { useRoomPlans } from '../../hooks/plans';
import { useRoomHistory, useRooms } from '../../hooks/rooms';
import { useToday } from '../../hooks/useToday';
import { translate } from '../../locales';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { HistoryRow } from './HistoryRow';
import { PlanSections } from './PlanSections';
import { RoomHeading } from './RoomHeading';
import { RoomMenu } from './RoomMenu';

export function RoomDetailScreen({
  navigation,
  route,
}: StackScreenProps<'RoomDetail'>): ReactElement {
  const { roomId } = route.params;
  const rooms = useRooms();
  const plans = useRoomPlans(roomId);
  const { query: history, loadNextPage } = useRoomHistory(roomId);
  const today = useToday();
  const bottomInset = useBottomInset();
  const isFocused = useIsFocused();

  const room = rooms.data?.find(({ id }) => id === roomId);
  const isRoomDeleted = rooms.isSuccess && !rooms.isFetching && room === undefined;
  useEffect(() => {
    if (isRoomDeleted && isFocused) navigation.goBack();
  }, [isRoomDeleted, isFocused, navigation]);

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader onBack={navigation.goBack} trailing={room && <RoomMenu room={room} />} />
      }
      contentStyle={styles.body}
    >
      {room && plans.data && history.data ? (
        <FlashList
          data={history.data}
          keyExtractor={(entry) => entry.id}
          onEndReached={loadNextPage}
          // Anchoring to a history row would scroll the picture away when a plan is added above it.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{
            paddingHorizontal: spacing.screenInset,
            paddingBottom: bottomInset,
          }}
          ListHeaderComponent={
            <>
              <RoomHeading room={room} today={today} />
              <PlanSections roomId={roomId} plans={plans.data} />
              <SectionHeader title={translate('roomDetail.history')} />
            </>
          }
          ListEmptyComponent={<Text tone="secondary">{translate('roomDetail.noHistory')}</Text>}
          renderItem={({ item, index }) => (
            <HistoryRow entry={item} today={today} hasSeparator={index < history.data.length - 1} />
          )}
        />
      ) : (
        !isRoomDeleted && <QueryFallback queries={[rooms, plans, history]} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The list applies the insets, so it scrolls to the edges and does not clip its rows' buttons.
  body: { paddingHorizontal: 0, paddingBottom: 0 },
});
