import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompanionMessage } from '../../components/companion';
import { QueryFallback } from '../../components/QueryFallback';
import { RoomSuggestions } from '../../components/rooms/RoomSuggestions';
import { CandidateRow } from '../../components/starterPlans/CandidateRow';
import { ChipGroup, Screen, ScreenHeader, SectionHeader, Text } from '../../components/ui';
import type { PlanCandidate } from '../../domain/planCandidates';
import { useRooms } from '../../hooks/rooms';
import { usePlanCandidates } from '../../hooks/suggestions';
import { translate } from '../../locales';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

function renderRows(candidates: PlanCandidate[]): ReactElement[] {
  return candidates.map((candidate) => (
    <CandidateRow
      key={candidate.key}
      candidate={candidate}
      detail={candidate.source.type === 'plan' ? translate('starterPlans.savedLabel') : null}
    />
  ));
}

export function StarterPlansScreen({
  navigation,
  route,
}: StackScreenProps<'StarterPlans'>): ReactElement {
  const rooms = useRooms();
  const candidates = usePlanCandidates();
  const [selectedRoomId, setSelectedRoomId] = useState(route.params.roomId);
  const header = <ScreenHeader onBack={navigation.goBack} />;

  if (!rooms.data || !candidates.data) {
    return (
      <Screen header={header}>
        <QueryFallback queries={[rooms, candidates]} />
      </Screen>
    );
  }

  // The requested room comes first, so its chip is in view however many rooms there are.
  const orderedRooms = [
    ...rooms.data.filter(({ id }) => id === route.params.roomId),
    ...rooms.data.filter(({ id }) => id !== route.params.roomId),
  ];
  const roomId = (orderedRooms.find(({ id }) => id === selectedRoomId) ?? orderedRooms[0])?.id;
  const starters = candidates.data
    .filter(({ room, starterId }) => room.id === roomId && starterId !== null)
    .sort((first, second) => first.totalMinutes - second.totalMinutes);
  const genericStarters = starters.filter(({ isGeneric }) => isGeneric);

  return (
    <Screen header={header}>
      <View style={styles.heading}>
        <View>
          <Text variant="title">{translate('starterPlans.title')}</Text>
          <Text tone="secondary">{translate('starterPlans.subtitle')}</Text>
        </View>
        {roomId === undefined ? (
          <>
            <CompanionMessage pose="wave" message={translate('starterPlans.noRooms')} />
            <RoomSuggestions rooms={rooms.data} />
          </>
        ) : (
          <ChipGroup
            isScrollable
            label={translate('starterPlans.roomLabel')}
            options={orderedRooms.map(({ id, name }) => ({ value: id, label: name }))}
            value={roomId}
            onChange={setSelectedRoomId}
          />
        )}
      </View>
      {renderRows(starters.filter(({ isGeneric }) => !isGeneric))}
      {genericStarters.length > 0 && <SectionHeader title={translate('starterPlans.anyRoom')} />}
      {renderRows(genericStarters)}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingBottom: spacing.xxs },
});
