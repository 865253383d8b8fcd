import { I18n, type TranslateOptions } from 'i18n-js';

import * as en from './en';

type Message = string | { one: string; other: string };

type MessagePath<Messages> = {
  [Key in keyof Messages & (string | number)]: Messages[Key] extends Message
    ? `${Key}`
    : `${Key}.${MessagePath<Messages[Key]>}`;
}[keyof Messages & (string | number)];

export type MessageKey = MessagePath<typeof en>;

const i18n = new I18n({ en: { ...en } });

// The default substitutes in several passes, which would expand a placeholder inside a room name.
i18n.interpolate = (_i18n, message, options) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => String(options[name]));

/** `options.count` selects the plural form; every option fills its `%{name}` placeholder. */
export function translate(key: MessageKey, options?: TranslateOptions): string {
  return i18n.t(key, options);
}
