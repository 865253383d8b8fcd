import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { RoomSheet } from '../components/rooms/RoomSheet';
import { useHasUnreadLetter } from '../hooks/letters';
import { useSheetState } from '../hooks/useSheetState';
import { translate } from '../locales';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { LettersScreen } from '../screens/Letters/LettersScreen';
import { RoomsScreen } from '../screens/Rooms/RoomsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { MainTabBar } from './MainTabBar';
import type { StackScreenProps, TabRoutes } from './routes';
import { renderScreenLayout } from './screenLayout';
import { useReminderTap } from './useReminderTap';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function MainTabs({ navigation }: StackScreenProps<'Tabs'>): ReactElement {
  const roomSheet = useSheetState();
  const hasUnreadLetter = useHasUnreadLetter();
  useReminderTap(navigation);

  function renderTabBar(props: BottomTabBarProps): ReactElement {
    const isRoomsTab = props.state.routes[props.state.index]?.name === 'Rooms';
    return (
      <MainTabBar
        {...props}
        addLabel={translate(isRoomsTab ? 'tabs.addRoom' : 'tabs.addChore')}
        onAddPress={() => (isRoomsTab ? roomSheet.open() : navigation.navigate('DescribeChore'))}
      />
    );
  }

  return (
    <>
      <Tabs.Navigator
        screenLayout={renderScreenLayout}
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen
          name="Home"
          component={HomeScreen}
          options={{ tabBarAccessibilityLabel: translate('tabs.home') }}
        />
        <Tabs.Screen
          name="Rooms"
          component={RoomsScreen}
          options={{ tabBarAccessibilityLabel: translate('tabs.rooms') }}
        />
        <Tabs.Screen
          name="Letters"
          component={LettersScreen}
          options={{
            tabBarAccessibilityLabel: translate('tabs.letters'),
            tabBarBadge: hasUnreadLetter ? '' : undefined,
          }}
        />
        <Tabs.Screen
          name="Settings"
          component={SettingsScreen}
          options={{ tabBarAccessibilityLabel: translate('tabs.settings') }}
        />
      </Tabs.Navigator>
      <RoomSheet isOpen={roomSheet.isOpen} onClose={roomSheet.close} />
    </>
  );
}
