import { useState, type ReactElement, type ReactNode } from 'react';

import { TextField } from '../../components/ui';
import { LIMITS } from '../../domain/limits';
import { parseMinutes, type Step } from '../../domain/plan';
import { translate } from '../../locales';
import { getTextErrorMessage } from '../../locales/format';
import { FormSheet } from './FormSheet';

type StepSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  index: number;
  /** Undefined for a new step. */
  step: Step | undefined;
  onSave: (step: Step) => Promise<void>;
  /** Rendered below the fields. */
  children?: ReactNode;
};

const NEW_STEP: Step = { text: '', estMinutes: 2 };

export function StepSheet({
  index,
  step,
  onSave,
  children,
  ...sheetProps
}: StepSheetProps): ReactElement {
  const initialStep = step ?? NEW_STEP;
  const [text, setText] = useState(initialStep.text);
  const [minutesText, setMinutesText] = useState(String(initialStep.estMinutes));

  const estMinutes = parseMinutes(minutesText);
  const textError = getTextErrorMessage(
    text,
    LIMITS.stepText,
    translate('planPreview.step.textRequired'),
  );
  const minutesError =
    estMinutes === null ? translate('planPreview.step.minutesInvalid', LIMITS.stepMinutes) : null;

  return (
    <FormSheet
      {...sheetProps}
      title={translate('planPreview.step.title', { number: index + 1 })}
      submitLabel={translate(step ? 'common.save' : 'planPreview.step.add')}
      hasUnsavedChanges={text !== initialStep.text || estMinutes !== initialStep.estMinutes}
      onSubmit={textError || estMinutes === null ? null : () => onSave({ text, estMinutes })}
    >
      {(shouldShowErrors) => (
        <>
          <TextField
            label={translate('planPreview.step.textLabel')}
            placeholder={translate('planPreview.step.textPlaceholder')}
            value={text}
            onChangeText={setText}
            error={shouldShowErrors ? textError : null}
            autoFocus={step === undefined}
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
            multiline
          />
          <TextField
            label={translate('planPreview.step.minutesLabel')}
            value={minutesText}
            onChangeText={setMinutesText}
            error={shouldShowErrors ? minutesError : null}
            inputMode="numeric"
            selectTextOnFocus
          />
          {children}
        </>
      )}
    </FormSheet>
  );
}
