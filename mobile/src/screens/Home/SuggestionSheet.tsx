import { useMemo, useState, type ReactElement } from 'react';

import { Button, SegmentedControl, Sheet } from '../../components/ui';
import { rankSuggestions, type RankingInput } from '../../domain/suggestion';
import { AVAILABLE_MINUTES } from '../../domain/timeBudget';
import { useOpenCount } from '../../hooks/useOpenCount';
import { translate } from '../../locales';
import { SuggestionPreview } from './SuggestionPreview';
import { useStartSuggestion } from './useStartSuggestion';

type SuggestionSheetProps = { isOpen: boolean; onClose: () => void; rankingInput: RankingInput };

type Selection = { availableMinutes: number | null; index: number };

const INITIAL_SELECTION: Selection = { availableMinutes: null, index: 0 };

export function SuggestionSheet({
  isOpen,
  onClose,
  rankingInput,
}: SuggestionSheetProps): ReactElement {
  const startSuggestion = useStartSuggestion();
  const [{ availableMinutes, index }, setSelection] = useState(INITIAL_SELECTION);
  const openCount = useOpenCount(isOpen);
  const [previousOpenCount, setPreviousOpenCount] = useState(openCount);
  const hasOpened = openCount > 0;
  // The selection resets on opening, because the content stays visible while the sheet closes.
  if (openCount !== previousOpenCount) {
    setPreviousOpenCount(openCount);
    setSelection(INITIAL_SELECTION);
  }
  const suggestions = useMemo(
    () => (hasOpened ? rankSuggestions({ ...rankingInput, availableMinutes }) : []),
    [hasOpened, rankingInput, availableMinutes],
  );
  const suggestion = suggestions[index % suggestions.length];

  function startSelection(): Promise<void> {
    onClose();
    return startSuggestion(suggestion);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={translate('suggestion.title')}
      footer={
        <>
          <Button label={translate('common.start')} onPress={startSelection} />
          <Button
            variant="secondary"
            icon="shuffle"
            label={translate('suggestion.next')}
            isDisabled={suggestions.length < 2}
            onPress={() => setSelection({ availableMinutes, index: index + 1 })}
          />
        </>
      }
    >
      <SegmentedControl<number>
        label={translate('suggestion.title')}
        options={AVAILABLE_MINUTES.map((count) => ({
          value: count,
          label: translate('common.minutes', { count }),
        }))}
        value={availableMinutes}
        onChange={(minutes) => setSelection({ availableMinutes: minutes, index: 0 })}
      />
      <SuggestionPreview suggestion={suggestion} today={rankingInput.today} />
    </Sheet>
  );
}
