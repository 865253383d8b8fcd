import type { IconName } from './Icon';

export type ChoiceOption<Value> = { value: Value; label: string; icon?: IconName };

export type ChoiceProps<Value> = {
  /** Names the group for screen readers; it is not displayed. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};
