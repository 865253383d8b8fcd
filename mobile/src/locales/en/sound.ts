export const sound = {
  modeLabel: 'Sound',
  sceneTitle: 'Ambient scene',
  changeScene: 'Ambient scene, %{scene}',
  scenes: { rain: 'Rain', fireplace: 'Fireplace', keys: 'Soft keys', none: 'My own audio' },
  sceneHints: {
    rain: 'A steady shower',
    fireplace: 'Warm crackles',
    keys: 'Slow, quiet piano',
    none: 'Your music or podcast',
  },
  repeat: 'Repeat',
  play: 'Play sound',
  playWhenLocked: 'Keep playing when locked',
  playWhenLockedHint: 'Pauses other audio and adds lock-screen controls',
  voiceFailures: {
    proRequired: 'Voice needs Pro, so we’ll carry on with ambient.',
    clipUnavailable: 'Voice isn’t available just now, so we’ll carry on with ambient.',
  },
};
