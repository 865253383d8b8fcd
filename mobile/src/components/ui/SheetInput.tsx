import { createElement, type ReactElement, use, useState } from 'react';
import type { TextInputProps } from 'react-native';

import { SheetTextInputContext } from './sheetContext';

/**
 * A sheet's portal delivers `value` one commit late, which would reset the native text and the
 * cursor on each keystroke. The input therefore renders a local copy that follows `value`.
 */
export function SheetInput({ value, onChangeText, ...props }: TextInputProps): ReactElement {
  const [localValue, setLocalValue] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setLocalValue(value);
  }

  function handleChangeText(text: string): void {
    setLocalValue(text);
    onChangeText?.(text);
  }

  return createElement(use(SheetTextInputContext), {
    ...props,
    value: localValue,
    onChangeText: handleChangeText,
  });
}
