import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Companion } from '../../components/companion';
import { PhotoFrame } from '../../components/photos/PhotoFrame';
import { useTheme } from '../../theme';

const COMPANION_SIZE = 160;
const CORNER_PATH =
  'M24 68V40a16 16 0 0 1 16-16h28M332 24h28a16 16 0 0 1 16 16v28' +
  'M376 232v28a16 16 0 0 1-16 16h-28M68 276H40a16 16 0 0 1-16-16v-28';

/** The placeholder for a session without photos. */
export function Viewfinder(): ReactElement {
  const { colors } = useTheme();

  return (
    <PhotoFrame>
      <Svg aria-hidden viewBox="0 0 400 300" style={StyleSheet.absoluteFill}>
        <Path
          d={CORNER_PATH}
          fill="none"
          stroke={colors.accent}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </Svg>
      <Companion pose="wave" size={COMPANION_SIZE} />
    </PhotoFrame>
  );
}
