import { type ComponentType, createContext } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

export type SheetTextInputComponent = ComponentType<TextInputProps>;

export const SheetTextInputContext = createContext<SheetTextInputComponent>(TextInput);

export const IsInSheetContext = createContext(false);

/** A closing sheet stays on the screen with its last content, so its state is read at press time. */
export const GetIsSheetClosedContext = createContext<() => boolean>(() => false);
