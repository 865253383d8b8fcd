import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AfterPhotoScreen } from '../screens/AfterPhoto/AfterPhotoScreen';
import { SignInScreen } from '../screens/Auth/SignInScreen';
import { CelebrationScreen } from '../screens/Celebration/CelebrationScreen';
import { DescribeChoreScreen } from '../screens/DescribeChore/DescribeChoreScreen';
import { RegeneratePlanScreen } from '../screens/DescribeChore/RegeneratePlanScreen';
import { LetterScreen } from '../screens/Letters/LetterScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { PlanPreviewScreen } from '../screens/PlanPreview/PlanPreviewScreen';
import { ProgressScreen } from '../screens/Progress/ProgressScreen';
import { RoomDetailScreen } from '../screens/RoomDetail/RoomDetailScreen';
import { SessionScreen } from '../screens/Session/SessionScreen';
import { SessionDetailScreen } from '../screens/SessionDetail/SessionDetailScreen';
import { StarterPlansScreen } from '../screens/StarterPlans/StarterPlansScreen';
import { StarterPreviewScreen } from '../screens/StarterPlans/StarterPreviewScreen';
import { MainTabs } from './MainTabs';
import type { StackRoutes } from './routes';
import { renderScreenLayout } from './screenLayout';

const Stack = createNativeStackNavigator<StackRoutes>();

/** No screen is a native modal, because on iOS that would cover every sheet and toast. */
export function MainStack(): ReactElement {
  return (
    <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="Progress" component={ProgressScreen} />
      <Stack.Screen name="RoomDetail" component={RoomDetailScreen} />
      <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
      <Stack.Screen name="PlanPreview" component={PlanPreviewScreen} />
      <Stack.Screen name="StarterPlans" component={StarterPlansScreen} />
      <Stack.Screen name="StarterPreview" component={StarterPreviewScreen} />
      <Stack.Screen name="Letter" component={LetterScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
        <Stack.Screen name="DescribeChore" component={DescribeChoreScreen} />
        <Stack.Screen name="RegeneratePlan" component={RegeneratePlanScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
      <Stack.Group screenOptions={{ animation: 'fade', gestureEnabled: false }}>
        <Stack.Screen name="Session" component={SessionScreen} />
        <Stack.Screen name="AfterPhoto" component={AfterPhotoScreen} />
        <Stack.Screen name="Celebration" component={CelebrationScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
