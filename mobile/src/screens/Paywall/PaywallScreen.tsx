import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LegalLinks } from '../../components/account/LegalLinks';
import { Button, Notice, Screen, ScreenHeader, Text } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import type { BillingPeriod } from '../../domain/subscription';
import { useBilling, useProducts } from '../../hooks/billing';
import { useEntitlement } from '../../hooks/subscription';
import { useIsOnline } from '../../hooks/useIsOnline';
import { translate } from '../../locales';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { formatPrice } from './formatPrice';
import { ProBenefits } from './ProBenefits';
import { ProductList } from './ProductList';
import { PurchaseResultScreen } from './PurchaseResultScreen';
import { useContinueFree } from './useContinueFree';

export function PaywallScreen({ navigation, route }: StackScreenProps<'Paywall'>): ReactElement {
  const hasStore = useServices().billing !== null;
  const isOnline = useIsOnline();
  const entitlement = useEntitlement();
  const productsQuery = useProducts();
  const { pendingOperation, outcome, purchase, restore } = useBilling();
  const [period, setPeriod] = useState<BillingPeriod>('monthly');
  const continueFree = useContinueFree({ navigation, route });

  // Pro is provisional during an operation, and the server may still refuse it.
  if (entitlement !== null && pendingOperation === null) {
    return (
      <PurchaseResultScreen isPending={entitlement.isProvisional} onContinue={navigation.goBack} />
    );
  }

  const blocker = !hasStore ? 'unavailable' : !isOnline ? 'offline' : null;
  const product = productsQuery.data?.find((candidate) => candidate.period === period);
  const isPurchasing = pendingOperation === 'purchase';
  const restoreButton = (
    <Button
      variant="text"
      label={translate('subscription.restore')}
      isLoading={pendingOperation === 'restore'}
      isDisabled={isPurchasing}
      onPress={restore}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader onClose={navigation.goBack} trailing={blocker === null && restoreButton} />
      }
      contentStyle={styles.content}
    >
      <ProBenefits />
      {blocker === null ? (
        <ProductList
          query={productsQuery}
          period={period}
          isDisabled={pendingOperation !== null}
          onChange={setPeriod}
        />
      ) : (
        <Notice
          icon={blocker === 'offline' ? 'cloud-offline-outline' : 'storefront-outline'}
          message={translate(`subscription.outcomes.${blocker}`)}
        />
      )}
      {/* Not a pinned footer, which large text would stretch over the prices. */}
      <View style={styles.actions}>
        {blocker === null && outcome !== null && (
          <Notice message={translate(`subscription.outcomes.${outcome}`)} />
        )}
        {blocker === null && product && (
          <Button
            label={
              isPurchasing
                ? translate('subscription.purchasing')
                : translate('subscription.subscribe', { price: formatPrice(product) })
            }
            isLoading={isPurchasing}
            isDisabled={pendingOperation === 'restore'}
            onPress={() => purchase(product.id)}
          />
        )}
        <Button
          variant="secondary"
          label={translate(`subscription.freeActions.${route.params.reason}`)}
          onPress={continueFree}
        />
        <View>
          {blocker === null && product && (
            <Text variant="caption" align="center">
              {translate('subscription.renewalTerms')}
            </Text>
          )}
          <LegalLinks />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  actions: { marginTop: 'auto', gap: spacing.xs },
});
