import { useMemo, type ReactElement } from 'react';

import { CompanionMessage } from '../../components/companion';
import { StartButton } from '../../components/StartButton';
import { Button, Notice, Sheet, TextField } from '../../components/ui';
import type { CheckIn } from '../../db/checkIns';
import { rankSuggestions, type RankingInput } from '../../domain/suggestion';
import { translate } from '../../locales';
import { MoodPicker } from './MoodPicker';
import { SuggestionPreview } from './SuggestionPreview';
import { useCheckInForm } from './useCheckInForm';
import { useStartSuggestion } from './useStartSuggestion';

type CheckInSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  checkIn: CheckIn | null;
  rankingInput: RankingInput;
};

export function CheckInSheet({
  isOpen,
  onClose,
  checkIn,
  rankingInput,
}: CheckInSheetProps): ReactElement {
  const form = useCheckInForm(checkIn);
  const startSuggestion = useStartSuggestion();
  const { mood } = form;
  const [suggestion] = useMemo(
    () => (mood === null ? [] : rankSuggestions({ ...rankingInput, mood }, 1)),
    [rankingInput, mood],
  );

  function saveAndStart(): Promise<void> {
    return form.submit(() => {
      onClose();
      return startSuggestion(suggestion);
    });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={translate('checkIn.title')}
      hasUnsavedChanges={form.hasUnsavedNote}
      footer={<Button label={translate('common.save')} onPress={() => form.submit(onClose)} />}
    >
      {form.errorMessage !== null && <Notice message={form.errorMessage} />}
      <MoodPicker value={mood} onChange={form.setMood} />
      <TextField
        label={translate('checkIn.noteLabel')}
        placeholder={translate('checkIn.notePlaceholder')}
        value={form.note}
        onChangeText={form.setNote}
        error={form.noteError}
        counter={form.noteCounter}
        isLabelHidden
        multiline
      />
      {mood === null ? (
        <CompanionMessage
          pose="wave"
          message={translate(form.isSubmitted ? 'checkIn.moodRequired' : 'checkIn.moodPrompt')}
        />
      ) : (
        <SuggestionPreview
          suggestion={suggestion}
          today={rankingInput.today}
          trailing={
            <StartButton
              planTitle={suggestion?.title ?? translate('suggestion.newChore')}
              onPress={saveAndStart}
            />
          }
        />
      )}
    </Sheet>
  );
}
