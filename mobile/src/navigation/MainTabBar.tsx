import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { Icon, type IconName, Touchable, useBottomInset, useTabBarInset } from '../components/ui';
import { translate } from '../locales';
import { joinFacts } from '../locales/format';
import { motion, radii, sizes, spacing, useTheme } from '../theme';

const TAB_WIDTH = 58;
const TAB_ICON_SIZE = 24;
const PILL_PADDING = 5;
const TAB_HEIGHT = sizes.tabBar - 2 * PILL_PADDING;

const TAB_ICONS: Record<string, { selected: IconName; unselected: IconName }> = {
  Home: { selected: 'home', unselected: 'home-outline' },
  Rooms: { selected: 'grid', unselected: 'grid-outline' },
  Letters: { selected: 'mail', unselected: 'mail-outline' },
  Settings: { selected: 'settings', unselected: 'settings-outline' },
};

type MainTabBarProps = BottomTabBarProps & { onAddPress: () => void; addLabel: string };

export function MainTabBar({
  state,
  descriptors,
  navigation,
  onAddPress,
  addLabel,
}: MainTabBarProps): ReactElement {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const height = useTabBarInset();
  const boxShadow = `0 6px 20px ${colors.shadow}`;
  const highlightOffset = state.index * TAB_WIDTH;
  const highlightStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(highlightOffset, motion.spring) }],
  }));

  function selectTab(route: (typeof state.routes)[number], isSelected: boolean): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View style={[styles.container, { height, paddingBottom: bottomInset }]}>
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.6]}
        style={styles.gradient}
      />
      <View style={styles.row}>
        <View role="tablist" style={[styles.pill, { backgroundColor: colors.tabBar, boxShadow }]}>
          <Animated.View
            style={[styles.highlight, { backgroundColor: colors.accentContainer }, highlightStyle]}
          />
          {state.routes.map((route, index) => {
            const options = descriptors[route.key]?.options;
            const icons = TAB_ICONS[route.name];
            const isSelected = index === state.index;
            const hasBadge = options?.tabBarBadge !== undefined;
            return (
              <Touchable
                key={route.key}
                role="tab"
                aria-label={joinFacts(
                  options?.tabBarAccessibilityLabel ?? null,
                  hasBadge ? translate('tabs.unread') : null,
                )}
                aria-selected={isSelected}
                onPress={() => selectTab(route, isSelected)}
                style={styles.tab}
              >
                {icons && (
                  <Icon
                    name={isSelected ? icons.selected : icons.unselected}
                    size={TAB_ICON_SIZE}
                    tone={isSelected ? 'accent' : 'secondary'}
                  />
                )}
                {hasBadge && (
                  <View
                    style={[
                      styles.badge,
                      {
                        backgroundColor: colors.accent,
                        borderColor: isSelected ? colors.accentContainer : colors.tabBar,
                      },
                    ]}
                  />
                )}
              </Touchable>
            );
          })}
        </View>
        <Touchable
          aria-label={addLabel}
          onPress={onAddPress}
          style={[styles.addButton, { backgroundColor: colors.accent, boxShadow }]}
        >
          <Icon name="add" size={sizes.iconLarge} tone="onAccent" />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  gradient: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  row: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.screenInset,
    pointerEvents: 'box-none',
  },
  pill: { flexDirection: 'row', padding: PILL_PADDING, borderRadius: radii.full },
  highlight: {
    position: 'absolute',
    top: PILL_PADDING,
    left: PILL_PADDING,
    width: TAB_WIDTH,
    height: TAB_HEIGHT,
    borderRadius: radii.full,
  },
  tab: { width: TAB_WIDTH, height: TAB_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: 10,
    right: 12,
    width: 13,
    height: 13,
    borderWidth: 2,
    borderRadius: radii.full,
  },
  addButton: {
    width: sizes.tabBar,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
