import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Sheet, SwitchRow } from '../../src/components/ui';
import { useObservable } from '../../src/context/useObservable';
import { radii, sizes, spacing, useTheme } from '../../src/theme';
import { ManagementSheet } from '../billing/ManagementSheet';
import type { DevSettings } from '../devSettings';
import { BillingSection } from './BillingSection';
import { ClockSection } from './ClockSection';
import { LoginSection } from './LoginSection';
import { RemindersSection } from './RemindersSection';

type DevMenuProps = { settings: DevSettings };

/** Opens from a thin handle in the screen's right margin. */
export function DevMenu({ settings }: DevMenuProps): ReactElement {
  const { colors } = useTheme();
  const { isNetworkCut, isPhotoAccessDenied } = useObservable(settings);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev menu"
        hitSlop={{ left: spacing.md }}
        onPress={() => setIsOpen(true)}
        style={[styles.handle, { backgroundColor: colors.accentContainer }]}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Dev menu">
        <SwitchRow
          title="Cut the network"
          value={isNetworkCut}
          onValueChange={(value) =>
            settings.update((current) => ({ ...current, isNetworkCut: value }))
          }
        />
        <SwitchRow
          title="Deny photo access"
          value={isPhotoAccessDenied}
          onValueChange={(value) =>
            settings.update((current) => ({ ...current, isPhotoAccessDenied: value }))
          }
        />
        <ClockSection settings={settings} />
        <BillingSection settings={settings} onLapse={() => setIsOpen(false)} />
        <RemindersSection onTap={() => setIsOpen(false)} />
        <LoginSection onSignIn={() => setIsOpen(false)} />
      </Sheet>
      <ManagementSheet settings={settings} />
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '40%',
    right: 0,
    width: spacing.xs,
    height: sizes.touchTarget,
    borderTopLeftRadius: radii.thumbnail,
    borderBottomLeftRadius: radii.thumbnail,
  },
});
