import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROOM_ASPECT_RATIO } from '../../components/dollhouse/artStyles';
import { NewLetterRow } from '../../components/letters/NewLetterRow';
import { PhotoComparison } from '../../components/photos/PhotoComparison';
import { QueryFallback } from '../../components/QueryFallback';
import { RoomComparison } from '../../components/session/RoomComparison';
import type { Session } from '../../db/sessions';
import { useCompletionCounts } from '../../hooks/progress';
import { useContentWidth } from '../../theme';
import { CelebrationHeader } from './CelebrationHeader';
import { StreakRow } from './StreakRow';

type CelebrationSummaryProps = { session: Session };

const MIN_PICTURE_HEIGHT = 160;

export function CelebrationSummary({ session }: CelebrationSummaryProps): ReactElement {
  const counts = useCompletionCounts(session.id);
  const contentWidth = useContentWidth();
  if (!counts.data) return <QueryFallback queries={[counts]} />;

  return (
    <>
      <CelebrationHeader session={session} totalCount={counts.data.totalCount} />
      <View style={[styles.pictureArea, { maxHeight: contentWidth / ROOM_ASPECT_RATIO }]}>
        <View style={styles.picture}>
          <PhotoComparison sessionId={session.id} fallback={<RoomComparison session={session} />} />
        </View>
      </View>
      <View>
        <StreakRow currentWeekCount={counts.data.currentWeekCount} />
        <NewLetterRow sessionId={session.id} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Takes the height that the rows leave, so a new letter is in view on a short phone.
  pictureArea: { flexGrow: 1, minHeight: MIN_PICTURE_HEIGHT, alignItems: 'center' },
  picture: { position: 'absolute', height: '100%', aspectRatio: ROOM_ASPECT_RATIO },
});
