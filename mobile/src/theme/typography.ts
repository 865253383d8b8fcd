import type { TextStyle } from 'react-native';

// Required by file, because the package's index would bundle all six weights.
export const FONT_ASSETS = {
  GabaritoBold: require('@expo-google-fonts/gabarito/700Bold/Gabarito_700Bold.ttf') as number,
  GabaritoExtraBold:
    require('@expo-google-fonts/gabarito/800ExtraBold/Gabarito_800ExtraBold.ttf') as number,
};

export const typography = {
  display: { fontFamily: 'GabaritoExtraBold', fontSize: 40, lineHeight: 46, letterSpacing: -0.4 },
  title: { fontFamily: 'GabaritoExtraBold', fontSize: 30, lineHeight: 36, letterSpacing: -0.3 },
  step: { fontFamily: 'GabaritoExtraBold', fontSize: 32, lineHeight: 37, letterSpacing: -0.3 },
  section: { fontFamily: 'GabaritoBold', fontSize: 21, lineHeight: 26 },
  letterTitle: { fontFamily: 'GabaritoExtraBold', fontSize: 25, lineHeight: 30 },
  letterBody: { fontSize: 17, lineHeight: 26 },
  lead: { fontSize: 20, lineHeight: 27 },
  row: { fontSize: 17, lineHeight: 22 },
  rowStrong: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  secondary: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 13, lineHeight: 18 },
  button: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  buttonSmall: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  buttonLarge: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
