import { useRef, useState, type ReactElement, type ReactNode } from 'react';

import { Button, Notice, Sheet } from '../../components/ui';
import { getErrorMessage } from '../../errorMessage';
import { useSubmission } from '../../hooks/useSubmission';

type FormSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  submitLabel: string;
  hasUnsavedChanges: boolean;
  /** Null while a field is invalid. The sheet closes when it resolves. */
  onSubmit: (() => Promise<void>) | null;
  /** `shouldShowErrors` is true after the first submit. */
  children: (shouldShowErrors: boolean) => ReactNode;
};

/** Submits successfully at most once, so its owner gives it a new `key` for each opening. */
export function FormSheet({
  submitLabel,
  onSubmit,
  children,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const [shouldShowErrors, setShouldShowErrors] = useState(false);
  const { submit, isPending, errorMessage } = useSubmission(getErrorMessage);
  // The button still takes presses during the closing animation.
  const hasSucceededRef = useRef(false);

  async function submitForm(): Promise<void> {
    setShouldShowErrors(true);
    if (onSubmit === null || hasSucceededRef.current) return;
    await submit(async () => {
      await onSubmit();
      hasSucceededRef.current = true;
      sheetProps.onClose();
    });
  }

  return (
    <Sheet
      {...sheetProps}
      footer={<Button label={submitLabel} isLoading={isPending} onPress={submitForm} />}
    >
      {errorMessage !== null && <Notice message={errorMessage} />}
      {children(shouldShowErrors)}
    </Sheet>
  );
}
