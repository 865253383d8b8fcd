import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScreenHeader, SectionHeader, useBottomInset } from '../../components/ui';
import { useCleanedDates, useGallery, useSessionTotals, useStreak } from '../../hooks/progress';
import { useToday } from '../../hooks/useToday';
import { translate } from '../../locales';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { EmptyGallery } from './EmptyGallery';
import { GalleryTile, TILE_PADDING } from './GalleryTile';
import { StreakHeading } from './StreakHeading';
import { Totals } from './Totals';
import { WeekCalendar } from './WeekCalendar';

export function ProgressScreen({ navigation }: StackScreenProps<'Progress'>): ReactElement {
  const streak = useStreak();
  const cleanedDates = useCleanedDates();
  const totals = useSessionTotals();
  const { query: gallery, loadNextPage } = useGallery();
  const today = useToday();
  const bottomInset = useBottomInset();

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={translate('progress.title')} onBack={navigation.goBack} />}
      contentStyle={styles.body}
    >
      {streak.data && cleanedDates.data && totals.data && gallery.data ? (
        <FlashList
          data={gallery.data}
          numColumns={2}
          keyExtractor={(entry) => entry.id}
          onEndReached={loadNextPage}
          // Anchoring to a tile would scroll the heading away when a pull adds newer ones.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{
            paddingHorizontal: spacing.screenInset - TILE_PADDING,
            paddingBottom: bottomInset,
          }}
          ListHeaderComponent={
            <View style={styles.summary}>
              <StreakHeading streak={streak.data} today={today} />
              {streak.data.best > 0 && <Totals {...totals.data} bestStreak={streak.data.best} />}
              <WeekCalendar cleanedDates={cleanedDates.data} today={today} />
              <SectionHeader title={translate('progress.galleryTitle')} />
            </View>
          }
          ListEmptyComponent={EmptyGallery}
          renderItem={({ item }) => (
            <GalleryTile
              entry={item}
              today={today}
              onPress={() => navigation.navigate('SessionDetail', { sessionId: item.id })}
            />
          )}
        />
      ) : (
        <QueryFallback queries={[streak, cleanedDates, totals, gallery]} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The list applies the insets, so it scrolls to the edges.
  body: { paddingHorizontal: 0, paddingBottom: 0 },
  summary: { paddingHorizontal: TILE_PADDING },
});
