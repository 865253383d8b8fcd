import type { ReactElement } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { useTheme } from '../../theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onValueChange: (value: boolean) => void;
  hasSeparator?: boolean;
};

export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();

  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          trackColor={{ false: colors.outline, true: colors.accent }}
          thumbColor={colors.switchThumb}
          style={styles.switch}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // iOS defaults the switch to `alignSelf: 'flex-start'`.
  switch: { alignSelf: 'center' },
});
