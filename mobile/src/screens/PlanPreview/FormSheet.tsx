import { useRef, useState, type ReactElement, type ReactNode } from 'react';

import { Button, Notice, Sheet } from '../../components/ui';
import { getErrorMessage } from '../../errorMessage';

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
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  // The button still takes presses during the closing animation.
  const hasSucceededRef = useRef(false);

  async function submitForm(): Promise<void> {
    setShouldShowErrors(true);
    if (onSubmit === null || hasSucceededRef.current) return;
    setIsSubmitting(true);
    try {
      await onSubmit();
      hasSucceededRef.current = true;
      sheetProps.onClose();
    } catch (error) {
      setFailureMessage(getErrorMessage(error));
      setIsSubmitting(false);
    }
  }

  return (
    <Sheet
      {...sheetProps}
      footer={<Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />}
    >
      {failureMessage !== null && <Notice message={failureMessage} />}
      {children(shouldShowErrors)}
    </Sheet>
  );
}
