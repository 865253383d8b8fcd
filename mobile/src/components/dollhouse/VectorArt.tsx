import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Bounds } from '../../domain/dollhouseLayout';

type VectorArtProps = {
  paths: readonly { d: string; fill: string; opacity: number }[];
  viewBox: Bounds;
};

/** Stretches `viewBox` over its parent. */
export function VectorArt({ paths, viewBox }: VectorArtProps): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${viewBox.x} ${viewBox.y} ${viewBox.width} ${viewBox.height}`}
      preserveAspectRatio="none"
    >
      {paths.map(({ d, fill, opacity }, index) => (
        <Path key={index} d={d} fill={fill} opacity={opacity} />
      ))}
    </Svg>
  );
}
