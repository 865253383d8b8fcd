import { useRef, useState } from 'react';

interface Submission {
  isPending: boolean;
  errorMessage: string | null;
  setErrorMessage: (message: string | null) => void;
  /** Does nothing while an earlier `operation` is pending. Never rejects. */
  submit: (operation: () => Promise<void>) => Promise<void>;
}

/** Runs one operation at a time, and keeps its failure as a message. */
export function useSubmission(describeError: (error: unknown) => string): Submission {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // Two events can arrive before `isPending` has rendered.
  const isPendingRef = useRef(false);

  async function submit(operation: () => Promise<void>): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setErrorMessage(null);
    try {
      await operation();
    } catch (error) {
      setErrorMessage(describeError(error));
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { isPending, errorMessage, setErrorMessage, submit };
}
