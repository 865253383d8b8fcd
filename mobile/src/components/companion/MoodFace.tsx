import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Mood } from '../../domain/mood';
import { MOOD_IMAGES } from './generated/art';

type MoodFaceProps = { mood: Mood; size: number };

/** Decorative: the caller labels the mood. */
export function MoodFace({ mood, size }: MoodFaceProps): ReactElement {
  return (
    <View aria-hidden>
      <Image
        source={MOOD_IMAGES[mood]}
        accessibilityLabel=""
        style={{ width: size, height: size }}
      />
    </View>
  );
}
