import { Spinner as GluestackSpinner } from '@gluestack-ui/themed/build/components/Spinner';
import type { ReactElement } from 'react';

import { type IconTone, useToneColor } from './tone';

type SpinnerProps = { size?: 'small' | 'large'; tone?: IconTone };

export function Spinner({ size = 'small', tone = 'accent' }: SpinnerProps): ReactElement {
  return <GluestackSpinner aria-hidden size={size} color={useToneColor(tone)} />;
}
