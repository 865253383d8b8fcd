import { type ComponentType, createContext } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

export type SheetTextInputComponent = ComponentType<TextInputProps>;

export const SheetTextInputContext = createContext<SheetTextInputComponent>(TextInput);

export const IsInSheetContext = createContext(false);
