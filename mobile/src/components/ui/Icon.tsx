import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import { sizes } from '../../theme';
import { type IconTone, useToneColor } from './tone';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type IconProps = { name: IconName; size?: number; tone?: IconTone };

/** Hidden from screen readers: the enclosing control carries the label. */
export function Icon({ name, size = sizes.icon, tone = 'primary' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useToneColor(tone)} />;
}
