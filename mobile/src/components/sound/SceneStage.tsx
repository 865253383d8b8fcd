import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AudioMode } from '../../domain/account';
import { usePreferences } from '../../hooks/account';
import type { SessionPlayback } from '../../hooks/sound';
import { useSheetState } from '../../hooks/useSheetState';
import { translate } from '../../locales';
import { spacing, useContentWidth } from '../../theme';
import { IconButton } from '../ui';
import { SceneBackdrop } from './SceneBackdrop';
import { SCENE_ICONS } from './scenes';
import { SceneSheet } from './SceneSheet';

type SceneStageProps = {
  mode: AudioMode;
  isActive: boolean;
  playback: SessionPlayback;
  children: ReactNode;
};

const MIN_ASPECT_RATIO = 1.15;

/** Shows `children` in the ambient scene, with the sound's controls in the upper corners. */
export function SceneStage({ mode, isActive, playback, children }: SceneStageProps): ReactElement {
  const { ambientScene: scene } = usePreferences();
  const sheet = useSheetState();
  const width = useContentWidth();
  const { isInterrupted, replay } = playback;
  const isPlaying = isActive && mode !== 'off' && !isInterrupted;

  return (
    <View style={[styles.stage, { maxHeight: width / MIN_ASPECT_RATIO }]}>
      {scene !== 'none' && <SceneBackdrop scene={scene} isPlaying={isPlaying} />}
      {children}
      {isActive && (isInterrupted || mode === 'voice') && (
        <View style={[styles.corner, styles.start]}>
          <IconButton
            icon={isInterrupted ? 'play' : 'repeat'}
            label={translate(isInterrupted ? 'sound.play' : 'sound.repeat')}
            tone="accent"
            onPress={replay}
          />
        </View>
      )}
      <View style={[styles.corner, styles.end]}>
        <IconButton
          icon={SCENE_ICONS[scene]}
          label={translate('sound.changeScene', { scene: translate(`sound.scenes.${scene}`) })}
          tone="accent"
          onPress={sheet.open}
        />
      </View>
      <SceneSheet isOpen={sheet.isOpen} onClose={sheet.close} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  corner: { position: 'absolute', top: spacing.xs },
  start: { start: spacing.xs },
  end: { end: spacing.xs },
});
