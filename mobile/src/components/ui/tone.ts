import { type Colors, useTheme } from '../../theme';

const TONE_COLORS = {
  primary: 'onSurface',
  secondary: 'onSurfaceVariant',
  accent: 'accent',
  onAccent: 'onAccent',
  error: 'error',
  onError: 'onError',
  inverse: 'background',
  highlight: 'highlight',
} as const satisfies Record<string, keyof Colors>;

export type IconTone = keyof typeof TONE_COLORS;

/** `highlight` is below AA contrast on the light background, so text cannot use it. */
export type TextTone = Exclude<IconTone, 'highlight'>;

export function useToneColor(tone: IconTone): string {
  return useTheme().colors[TONE_COLORS[tone]];
}
