import { Appearance as NativeAppearance } from 'react-native';

import type { Appearance } from '../theme';

/** Themes the views that the system draws, such as keyboards and pickers. */
export function setNativeColorScheme(appearance: Appearance): void {
  NativeAppearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
}
