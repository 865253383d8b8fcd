export const spacing = {
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  lg: 20,
  xl: 24,
  xxl: 32,
  screenInset: 24,
} as const;

export const radii = {
  thumbnail: 10,
  field: 14,
  card: 20,
  sheet: 28,
  full: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  row: 60,
  buttonSmall: 38,
  button: 52,
  buttonLarge: 64,
  iconSmall: 18,
  icon: 22,
  iconLarge: 28,
  tabBar: 60,
  maxContentWidth: 560,
} as const;
