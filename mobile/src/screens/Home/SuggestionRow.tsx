import { useMemo, type ReactElement } from 'react';

import { StartButton } from '../../components/StartButton';
import { ListRow, RowIcon } from '../../components/ui';
import { rankSuggestions, type RankingInput } from '../../domain/suggestion';
import { translate } from '../../locales';
import { composeShortReason, formatSuggestionFacts } from '../../locales/composeSuggestion';
import { useStartSuggestion } from './useStartSuggestion';

type SuggestionRowProps = { rankingInput: RankingInput; onPress: () => void };

export function SuggestionRow({ rankingInput, onPress }: SuggestionRowProps): ReactElement | null {
  const startSuggestion = useStartSuggestion();
  const [suggestion] = useMemo(() => rankSuggestions(rankingInput, 1), [rankingInput]);
  if (!suggestion) return null;

  const { title } = suggestion;
  const facts = formatSuggestionFacts(suggestion);
  const reason = composeShortReason(suggestion, rankingInput.today);
  return (
    <ListRow
      leading={<RowIcon name="flash-outline" />}
      title={title}
      subtitle={facts}
      caption={reason}
      accessibilityLabel={translate('suggestion.rowLabel', { title, facts, reason })}
      onPress={onPress}
      trailing={<StartButton planTitle={title} onPress={() => startSuggestion(suggestion)} />}
    />
  );
}
