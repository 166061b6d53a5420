import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useReminderSchedule, useReminderTaps } from '../hooks/useReminders';
import { CreateWithAiScreen } from '../screens/createWithAi/CreateWithAiScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MyDesignsScreen } from '../screens/myDesigns/MyDesignsScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { TabBar } from './TabBar';
import type { MainTabParamList } from './types';

const Tab = createBottomTabNavigator<MainTabParamList>();

function ReminderTasks(): null {
  useReminderSchedule();
  useReminderTaps();
  return null;
}

export function MainTabs() {
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="CreateWithAi" component={CreateWithAiScreen} />
        <Tab.Screen name="MyDesigns" component={MyDesignsScreen} />
        <Tab.Screen name="Profile" component={ProfileScreen} />
      </Tab.Navigator>
      <ReminderTasks />
    </>
  );
}
