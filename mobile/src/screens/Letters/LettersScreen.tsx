import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Companion } from '../../components/companion';
import { QueryFallback } from '../../components/QueryFallback';
import { EmptyState, Screen, ScreenHeader, useTabBarInset } from '../../components/ui';
import { useLetters } from '../../hooks/letters';
import { useToday } from '../../hooks/useToday';
import { translate } from '../../locales';
import { useTheme } from '../../theme';
import { LetterRow } from './LetterRow';

const COMPANION_SIZE = 160;

function Separator(): ReactElement {
  return <View style={[styles.separator, { backgroundColor: useTheme().colors.separator }]} />;
}

export function LettersScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useLetters();
  const letters = query.data;
  const today = useToday();
  const tabBarInset = useTabBarInset();

  function renderBody(): ReactElement {
    if (letters === undefined) return <QueryFallback queries={[query]} />;
    if (letters.length === 0) {
      return (
        <EmptyState
          illustration={<Companion pose="letter" size={COMPANION_SIZE} />}
          title={translate('letters.emptyTitle')}
          message={translate('letters.emptyMessage')}
          action={{
            label: translate('letters.emptyAction'),
            onPress: () => navigation.navigate('DescribeChore'),
          }}
        />
      );
    }
    return (
      <FlashList
        data={letters}
        keyExtractor={(letter) => letter.id}
        renderItem={({ item }) => (
          <LetterRow
            letter={item}
            today={today}
            onPress={() => navigation.navigate('Letter', { letterId: item.id })}
          />
        )}
        ItemSeparatorComponent={Separator}
        // The default would keep a new letter hidden above the first visible row.
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom: tabBarInset }}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={translate('letters.title')} />}
      isScrollable={!letters?.length}
      hasTabBar
    >
      {renderBody()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  separator: { height: 1 },
});
