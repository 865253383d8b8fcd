import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, LoadingState, Notice, Text, Touchable } from '../../components/ui';
import type { BillingPeriod, Product } from '../../domain/subscription';
import { translate } from '../../locales';
import { joinFacts } from '../../locales/format';
import { radii, sizes, spacing, useTheme } from '../../theme';
import { formatPrice } from './formatPrice';

type ProductListProps = {
  query: UseQueryResult<Product[]>;
  period: BillingPeriod;
  isDisabled: boolean;
  onChange: (period: BillingPeriod) => void;
};

export function ProductList({
  query: { data: products, isFetching, refetch },
  period,
  isDisabled,
  onChange,
}: ProductListProps): ReactElement {
  const { colors } = useTheme();

  if (!products?.length) {
    if (isFetching) return <LoadingState message={translate('subscription.loadingPrices')} />;
    const action = { label: translate('common.tryAgain'), onPress: refetch };
    return <Notice message={translate('subscription.pricesFailed')} action={action} />;
  }

  return (
    <View role="radiogroup" aria-label={translate('subscription.periodsLabel')} style={styles.list}>
      {products.map((product) => {
        const isSelected = product.period === period;
        const name = translate(`subscription.periods.${product.period}`);
        const borderColor = isSelected ? colors.accent : colors.surface;
        return (
          <Touchable
            key={product.id}
            role="radio"
            aria-label={joinFacts(name, formatPrice(product))}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(product.period)}
            style={[styles.option, { backgroundColor: colors.surface, borderColor }]}
          >
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              tone={isSelected ? 'accent' : 'secondary'}
            />
            <View style={styles.labels}>
              <Text variant="row">{name}</Text>
              <Text variant="rowStrong">{formatPrice(product)}</Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  option: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.field,
  },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
