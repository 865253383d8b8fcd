import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompanionMessage } from '../../components/companion';
import { RoomImage } from '../../components/dollhouse';
import { ListRow, RowIcon } from '../../components/ui';
import { getHouseState } from '../../domain/houseState';
import type { LocalDate } from '../../domain/localDate';
import type { Suggestion } from '../../domain/suggestion';
import { translate } from '../../locales';
import { composeSuggestionReason, formatSuggestionFacts } from '../../locales/composeSuggestion';
import { joinFacts } from '../../locales/format';
import { radii, spacing } from '../../theme';

type SuggestionPreviewProps = {
  /** Undefined in a home without rooms, which is offered a new chore. */
  suggestion: Suggestion | undefined;
  today: LocalDate;
  trailing?: ReactNode;
};

const IMAGE_WIDTH = 56;

/** The companion's reason, above the suggested chore. */
export function SuggestionPreview({
  suggestion,
  today,
  trailing,
}: SuggestionPreviewProps): ReactElement {
  const message = suggestion
    ? composeSuggestionReason(suggestion, today)
    : translate('suggestion.newChoreMessage');

  return (
    <View style={styles.preview}>
      <CompanionMessage pose="idle" message={message} />
      {suggestion ? (
        <ListRow
          leading={
            <RoomImage
              icon={suggestion.room.icon}
              state={getHouseState(suggestion.room.lastCleanedOn, today)}
              style={styles.image}
            />
          }
          title={suggestion.title}
          subtitle={joinFacts(
            formatSuggestionFacts(suggestion),
            suggestion.source.type === 'starter' ? translate('starterPlans.inlineLabel') : null,
          )}
          trailing={trailing}
        />
      ) : (
        <ListRow
          leading={<RowIcon name="create-outline" />}
          title={translate('suggestion.newChore')}
          subtitle={translate('suggestion.newChoreHint')}
          trailing={trailing}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.xxs },
  image: { width: IMAGE_WIDTH, borderRadius: radii.thumbnail },
});
