import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow, Notice, SectionHeader, Spinner, Text } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import type { Entitlement } from '../../domain/subscription';
import { useBilling } from '../../hooks/billing';
import { useEntitlement } from '../../hooks/subscription';
import { translate } from '../../locales';
import { formatDateWithYear } from '../../locales/format';

function describeEntitlement({ expiresAt, isProvisional, willRenew }: Entitlement): string {
  if (isProvisional) return translate('subscription.confirming');
  const date = formatDateWithYear(expiresAt);
  if (willRenew === null) return translate('subscription.paidUntil', { date });
  return translate(willRenew ? 'subscription.renewsOn' : 'subscription.endsOn', { date });
}

export function SubscriptionSection(): ReactElement {
  const navigation = useNavigation();
  const hasStore = useServices().billing !== null;
  const entitlement = useEntitlement();
  const { pendingOperation, outcome, restore, manage } = useBilling();

  return (
    <>
      <SectionHeader title={translate('subscription.sectionTitle')} />
      {entitlement === null ? (
        <ListRow
          icon="sparkles-outline"
          title={translate('subscription.getPro')}
          subtitle={translate('subscription.getProDetail')}
          onPress={() => navigation.navigate('Paywall', { reason: 'settings' })}
          hasChevron
          hasSeparator={hasStore}
        />
      ) : (
        <ListRow
          icon="sparkles-outline"
          title={translate('subscription.title')}
          subtitle={describeEntitlement(entitlement)}
          hasSeparator={hasStore}
        />
      )}
      {entitlement !== null &&
        (hasStore ? (
          <ListRow
            icon="card-outline"
            title={translate('subscription.manage')}
            onPress={manage}
            hasChevron
            hasSeparator
          />
        ) : (
          <Text variant="secondary">{translate('subscription.manageElsewhere')}</Text>
        ))}
      {hasStore && (
        <ListRow
          icon="refresh-outline"
          title={translate('subscription.restorePurchase')}
          trailing={pendingOperation === 'restore' && <Spinner />}
          onPress={restore}
        />
      )}
      {outcome !== null && <Notice message={translate(`subscription.outcomes.${outcome}`)} />}
    </>
  );
}
