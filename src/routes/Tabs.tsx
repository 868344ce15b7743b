import type { ReactNode } from 'react';
import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';

import PassesScreen from '../containers/Passes/PassesScreen';
import PlacesScreen from '../containers/Places/PlacesScreen';
import SettingsScreen from '../containers/Settings/SettingsScreen';
import type { TabParamList } from '../models/routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tab.Screen name='Places' component={PlacesScreen} />
      <Tab.Screen name='Passes' component={PassesScreen} />
      <Tab.Screen name='Settings' component={SettingsScreen} />
    </Tab.Navigator>
  );
}
