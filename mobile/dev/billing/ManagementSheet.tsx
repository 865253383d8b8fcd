import type { ReactElement } from 'react';

import { Button, Sheet, SwitchRow, Text } from '../../src/components/ui';
import { useObservable } from '../../src/context/useObservable';
import type { DevSettings } from '../devSettings';
import { managementRequest } from './FakeBillingService';

type ManagementSheetProps = { settings: DevSettings };

/** Stands in for the store's subscription page. */
export function ManagementSheet({ settings }: ManagementSheetProps): ReactElement {
  const close = useObservable(managementRequest);
  const { subscription } = useObservable(settings);

  return (
    <Sheet
      isOpen={close !== null}
      onClose={() => close?.()}
      title="Fake store"
      footer={<Button label="Done" onPress={() => close?.()} />}
    >
      {subscription === null ? (
        <Text tone="secondary">This store account has no subscription.</Text>
      ) : (
        <SwitchRow
          title="Renew automatically"
          subtitle={subscription.productId}
          value={subscription.willRenew}
          onValueChange={(willRenew) =>
            settings.update((current) => ({
              ...current,
              subscription: { ...subscription, willRenew },
            }))
          }
        />
      )}
    </Sheet>
  );
}
