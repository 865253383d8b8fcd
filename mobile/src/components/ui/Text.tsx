import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type TextVariant, typography } from '../../theme';
import { type TextTone, useToneColor } from './tone';

const DEFAULT_MAX_FONT_SCALE = 2;

const VARIANT_DEFAULTS: Partial<
  Record<TextVariant, { maxFontScale?: number; role?: 'heading'; tone?: TextTone }>
> = {
  display: { maxFontScale: 1.3, role: 'heading' },
  title: { maxFontScale: 1.4, role: 'heading' },
  step: { maxFontScale: 1.4, role: 'heading' },
  letterTitle: { maxFontScale: 1.5 },
  section: { maxFontScale: 1.7, role: 'heading' },
  lead: { maxFontScale: 1.7 },
  secondary: { tone: 'secondary' },
  caption: { tone: 'secondary' },
};

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  tone?: TextTone;
  align?: 'left' | 'center' | 'right';
};

export function Text({ variant = 'body', tone, align, style, ...props }: TextProps): ReactElement {
  const defaults = VARIANT_DEFAULTS[variant];
  const color = useToneColor(tone ?? defaults?.tone ?? 'primary');

  return (
    <NativeText
      role={defaults?.role}
      maxFontSizeMultiplier={defaults?.maxFontScale ?? DEFAULT_MAX_FONT_SCALE}
      style={[typography[variant], { color, textAlign: align }, style]}
      {...props}
    />
  );
}
