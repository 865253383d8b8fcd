import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Companion } from '../../components/companion';
import { Icon, Text, type IconName } from '../../components/ui';
import { MONTHLY_PLAN_LIMITS } from '../../domain/account';
import { translate } from '../../locales';
import { spacing } from '../../theme';

/** Below this window height, a large companion would push the prices out of view. */
const MIN_REGULAR_HEIGHT = 800;
const COMPANION_SIZES = { regular: 136, compact: 56 };

export function ProBenefits(): ReactElement {
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;

  function renderBenefit(icon: IconName, name: 'plansBenefit' | 'voiceBenefit'): ReactElement {
    return (
      <View accessible style={styles.benefit}>
        <Icon name={icon} tone="accent" />
        <View style={styles.labels}>
          <Text variant="row">{translate(`subscription.${name}`)}</Text>
          <Text variant="secondary">
            {translate(`subscription.${name}Detail`, { limit: MONTHLY_PLAN_LIMITS.pro })}
          </Text>
        </View>
      </View>
    );
  }

  return (
    <View style={styles.benefits}>
      <View style={[styles.heading, isCompact && styles.compactHeading]}>
        <Companion pose="wave" size={COMPANION_SIZES[isCompact ? 'compact' : 'regular']} />
        <Text variant="title">{translate('subscription.title')}</Text>
      </View>
      {renderBenefit('infinite-outline', 'plansBenefit')}
      {renderBenefit('mic-outline', 'voiceBenefit')}
    </View>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: spacing.sm },
  heading: { alignItems: 'center', justifyContent: 'center' },
  compactHeading: { flexDirection: 'row-reverse', justifyContent: 'space-between' },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: { flex: 1 },
});
