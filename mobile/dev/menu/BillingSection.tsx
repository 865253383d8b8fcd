import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AccountScope } from '../../src/accountScope';
import type { Account } from '../../src/api/generated';
import { Button, SectionHeader, SegmentedControl } from '../../src/components/ui';
import { useErrorToast } from '../../src/components/useErrorToast';
import { useAuthState } from '../../src/context/AuthProvider';
import { useObservable } from '../../src/context/useObservable';
import { saveServerAccount } from '../../src/db/accountCache';
import { spacing } from '../../src/theme';
import { BILLING_OUTCOMES } from '../billing/fakeSubscription';
import type { DevSettings } from '../devSettings';

const OUTCOME_LABELS = { succeed: 'Succeed', cancel: 'Cancel', fail: 'Fail' };

type BillingSectionProps = { settings: DevSettings; onLapse: () => void };

export function BillingSection({ settings, onLapse }: BillingSectionProps): ReactElement {
  const authState = useAuthState();
  const { billingOutcome } = useObservable(settings);
  const runWithErrorToast = useErrorToast();

  async function lapseSubscription(scope: AccountScope): Promise<void> {
    // The receipt goes first, because the dev server would accept it again after the lapse.
    await settings.update((current) => ({ ...current, subscription: null }));
    await scope.purchase.update(() => null);
    const { data: serverAccount } = await scope.api.post<Account>('/dev/subscription/lapse');
    await saveServerAccount(scope.accountCache, serverAccount);
    onLapse();
  }

  return (
    <View style={styles.section}>
      <SectionHeader title="Purchases" />
      <SegmentedControl
        label="Purchase outcome"
        options={BILLING_OUTCOMES.map((value) => ({ value, label: OUTCOME_LABELS[value] }))}
        value={billingOutcome}
        onChange={(value) => settings.update((current) => ({ ...current, billingOutcome: value }))}
      />
      {authState.status === 'signedIn' && (
        <Button
          variant="secondary"
          size="small"
          label="Make Pro lapse"
          onPress={() => runWithErrorToast(() => lapseSubscription(authState.scope))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
