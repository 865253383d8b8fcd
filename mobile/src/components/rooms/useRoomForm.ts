import { useRef, useState } from 'react';

import type { RoomInput } from '../../actions/rooms';
import { LIMITS } from '../../domain/limits';
import { inferRoomType } from '../../domain/roomSuggestions';
import type { RoomType } from '../../domain/roomType';
import { normalizeText } from '../../domain/text';
import { getErrorMessage } from '../../errorMessage';
import { translate } from '../../locales';
import { getTextErrorMessage } from '../../locales/format';

interface RoomForm extends RoomInput {
  error: string | undefined;
  isDirty: boolean;
  changeName: (name: string) => void;
  changeIcon: (icon: RoomType) => void;
  submit: () => Promise<void>;
}

/** Calls `onSubmit` with valid input, and never again once it has succeeded. */
export function useRoomForm(
  room: RoomInput | undefined,
  onSubmit: (input: RoomInput) => Promise<void>,
): RoomForm {
  const [name, setName] = useState(room?.name ?? '');
  const [selectedIcon, setSelectedIcon] = useState(room?.icon);
  const [error, setError] = useState<string>();
  // The button stays pressable while its sheet animates away.
  const isSubmittedRef = useRef(false);
  const icon = selectedIcon ?? inferRoomType(name);

  function changeName(text: string): void {
    setName(text);
    setError(undefined);
  }

  async function submit(): Promise<void> {
    const nameError = getTextErrorMessage(name, LIMITS.roomName, translate('rooms.nameRequired'));
    setError(nameError);
    if (nameError !== undefined || isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    try {
      await onSubmit({ name, icon });
    } catch (submitError) {
      isSubmittedRef.current = false;
      setError(getErrorMessage(submitError));
    }
  }

  const normalizedName = normalizeText(name);
  const isDirty = room ? normalizedName !== room.name || icon !== room.icon : normalizedName !== '';
  return { name, icon, error, isDirty, changeName, changeIcon: setSelectedIcon, submit };
}
