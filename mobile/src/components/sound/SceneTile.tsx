import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SceneChoice } from '../../domain/sound';
import { translate } from '../../locales';
import { radii, sizes, spacing, useTheme } from '../../theme';
import { Icon, Text, Touchable } from '../ui';
import { SCENE_ICONS, SCENE_MEDIA } from './scenes';

type SceneTileProps = { scene: SceneChoice; isSelected: boolean; onPress: () => unknown };

export function SceneTile({ scene, isSelected, onPress }: SceneTileProps): ReactElement {
  const { colors } = useTheme();
  const name = translate(`sound.scenes.${scene}`);

  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.picture, { backgroundColor: colors.accentContainer }]}>
        {scene !== 'none' && (
          <Image
            source={SCENE_MEDIA[scene].still}
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        )}
        <View
          style={[
            styles.badge,
            {
              backgroundColor: isSelected ? colors.accent : colors.background,
              borderColor: colors.background,
            },
          ]}
        >
          <Icon
            name={isSelected ? 'checkmark' : SCENE_ICONS[scene]}
            tone={isSelected ? 'onAccent' : 'accent'}
          />
        </View>
      </View>
      <Text variant="rowStrong" tone={isSelected ? 'accent' : 'primary'}>
        {name}
      </Text>
      <Text variant="secondary">{translate(`sound.sceneHints.${scene}`)}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1 },
  picture: {
    aspectRatio: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  badge: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.full,
  },
});
