import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../locales';
import { sizes, spacing } from '../../theme';
import { Text, Touchable } from '../ui';
import { useOpenSupportPage } from './useOpenSupportPage';

export function LegalLinks(): ReactElement {
  const openSupportPage = useOpenSupportPage();

  function renderLink(page: 'terms' | 'privacy'): ReactElement {
    return (
      <Touchable role="link" onPress={() => openSupportPage(page)} style={styles.link}>
        <Text variant="secondary" tone="accent">
          {translate(`auth.${page}`)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      {renderLink('terms')}
      <Text aria-hidden variant="secondary">
        {translate('auth.and')}
      </Text>
      {renderLink('privacy')}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
  },
});
