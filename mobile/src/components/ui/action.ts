import type { PressHandler } from './Touchable';

export type Action = { label: string; onPress: PressHandler };
