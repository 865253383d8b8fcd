import { useState } from 'react';

import type { CheckIn } from '../../db/checkIns';
import { getNoteLength, normalizeNote } from '../../domain/checkIn';
import { LIMITS } from '../../domain/limits';
import type { Mood } from '../../domain/mood';
import { getErrorMessage } from '../../errorMessage';
import { useSaveCheckIn } from '../../hooks/checkIns';
import { useSubmission } from '../../hooks/useSubmission';
import { translate } from '../../locales';

interface CheckInForm {
  mood: Mood | null;
  setMood: (mood: Mood) => void;
  note: string;
  setNote: (note: string) => void;
  noteError: string | null;
  noteCounter: string | undefined;
  hasUnsavedNote: boolean;
  isSubmitted: boolean;
  errorMessage: string | null;
  /** Calls `onSaved` only after a valid check-in is stored. */
  submit: (onSaved: () => unknown) => Promise<void>;
}

const COUNTER_MIN_LENGTH = 240;

export function useCheckInForm(checkIn: CheckIn | null): CheckInForm {
  const saveCheckIn = useSaveCheckIn();
  const submission = useSubmission(getErrorMessage);
  const [mood, setMood] = useState(checkIn?.mood ?? null);
  const [note, setNote] = useState(checkIn?.note ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);

  const counts = { length: getNoteLength(note), max: LIMITS.checkInNote.max };
  const noteError = counts.length > counts.max ? translate('errors.textTooLong', counts) : null;
  const hasCounter = counts.length >= COUNTER_MIN_LENGTH && noteError === null;

  async function submit(onSaved: () => unknown): Promise<void> {
    setIsSubmitted(true);
    if (mood === null || noteError !== null) return;
    await submission.submit(async () => {
      await saveCheckIn({ mood, note });
      await onSaved();
    });
  }

  return {
    mood,
    setMood,
    note,
    setNote,
    noteError,
    noteCounter: hasCounter ? translate('checkIn.noteCounter', counts) : undefined,
    hasUnsavedNote: normalizeNote(note) !== (checkIn?.note ?? ''),
    isSubmitted,
    errorMessage: submission.errorMessage,
    submit,
  };
}
