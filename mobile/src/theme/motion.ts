export const motion = {
  durationMs: { fast: 150, regular: 250, slow: 600 },
  spring: { duration: 320, dampingRatio: 0.9 },
  doubleTapIntervalMs: 450,
  pressedOpacity: 0.65,
  disabledOpacity: 0.45,
} as const;
