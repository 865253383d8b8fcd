import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QueryFallback } from '../../components/QueryFallback';
import { useTodayCheckIn } from '../../hooks/checkIns';
import { useOpenSession, useRemainderOffer } from '../../hooks/sessions';
import { useRankingInput } from '../../hooks/suggestions';
import type { TabRoutes } from '../../navigation/routes';
import { sizes, typography } from '../../theme';
import { CheckInRow } from './CheckInRow';
import { RemainderOfferRow } from './RemainderOfferRow';
import { ResumeRow } from './ResumeRow';
import { SuggestionRow } from './SuggestionRow';
import { SuggestionSheet } from './SuggestionSheet';

type HomeRowsProps = { hasRooms: boolean };

const SUGGESTION_ROW_HEIGHT = sizes.row + typography.caption.lineHeight;

/** The check-in, and the one row that starts or resumes a session in one tap. */
export function HomeRows({ hasRooms }: HomeRowsProps): ReactElement {
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes, 'Home'>>();
  // A route parameter, so that a tapped reminder can open the sheet too.
  const isSuggestionOpen = useRoute<RouteProp<TabRoutes, 'Home'>>().params?.isSuggestionOpen;
  const checkIn = useTodayCheckIn();
  const rankingInput = useRankingInput();
  const openSession = useOpenSession();
  const expiredSession = useRemainderOffer();

  const queries = [checkIn, rankingInput, openSession, expiredSession];
  if (queries.some((query) => query.isLoadingError)) return <QueryFallback queries={queries} />;
  if (!rankingInput.data || queries.some((query) => query.isPending)) {
    // Reserves the rows' height, so the house is not resized when they load.
    return <View style={{ height: sizes.row + (hasRooms ? SUGGESTION_ROW_HEIGHT : 0) }} />;
  }

  return (
    <View>
      <CheckInRow
        checkIn={checkIn.data ?? null}
        rankingInput={rankingInput.data}
        hasSeparator={hasRooms}
      />
      {openSession.data ? (
        <ResumeRow session={openSession.data} />
      ) : expiredSession.data ? (
        <RemainderOfferRow session={expiredSession.data} />
      ) : (
        <SuggestionRow
          rankingInput={rankingInput.data}
          onPress={() => navigation.setParams({ isSuggestionOpen: true })}
        />
      )}
      <SuggestionSheet
        isOpen={isSuggestionOpen ?? false}
        onClose={() => navigation.setParams({ isSuggestionOpen: false })}
        rankingInput={rankingInput.data}
      />
    </View>
  );
}
