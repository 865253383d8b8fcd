import { type Colors, darkColors, lightColors } from './colors';

const TEXT_COLORS = ['onSurface', 'onSurfaceVariant', 'accent', 'error'] as const;
const BACKGROUND_COLORS = ['background', 'surface', 'sheet', 'tabBar', 'gradientTint'] as const;

const COLOR_PAIRS: (readonly [keyof Colors, keyof Colors])[] = [
  ...TEXT_COLORS.flatMap((text) =>
    BACKGROUND_COLORS.map((background) => [text, background] as const),
  ),
  ['accent', 'accentContainer'],
  ['onSurface', 'accentContainer'],
  ['onAccent', 'accent'],
  ['onError', 'error'],
];

function calculateLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linearChannel = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linearChannel;
  }, 0);
}

function calculateContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colors', (_scheme, colors) => {
  it.each(COLOR_PAIRS)('%s on %s meets WCAG AA', (text, background) => {
    expect(calculateContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
