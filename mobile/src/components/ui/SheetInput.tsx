import { createElement, type ReactElement, use, useState } from 'react';
import type { TextInputProps } from 'react-native';

import { SheetTextInputContext } from './sheetContext';

/**
 * A sheet's portal delivers `value` late, which would reset the cursor and drop fast keystrokes.
 * The input therefore shows its latest edit until `value` equals it or is set to something else.
 */
export function SheetInput({ value, onChangeText, ...props }: TextInputProps): ReactElement {
  const [pendingEdits, setPendingEdits] = useState<string[]>([]);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    const editIndex = pendingEdits.indexOf(value ?? '');
    setPreviousValue(value);
    setPendingEdits(editIndex === -1 ? [] : pendingEdits.slice(editIndex + 1));
  }

  function handleChangeText(text: string): void {
    setPendingEdits((edits) => [...edits, text]);
    onChangeText?.(text);
  }

  return createElement(use(SheetTextInputContext), {
    ...props,
    value: pendingEdits.at(-1) ?? value,
    onChangeText: handleChangeText,
  });
}
