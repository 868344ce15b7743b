import type { ReactNode } from 'react';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import AppearanceScreen from '../containers/Appearance/AppearanceScreen';
import BackupScreen from '../containers/Backup/BackupScreen';
import RestoreScreen from '../containers/Backup/RestoreScreen';
import CompanionsScreen from '../containers/Companions/CompanionsScreen';
import ImportScreen from '../containers/Import/ImportScreen';
import LargeCodeScreen from '../containers/LargeCode/LargeCodeScreen';
import PassViewerScreen from '../containers/Passes/PassViewerScreen';
import SharePassScreen from '../containers/Passes/SharePassScreen';
import PlaceDetailScreen from '../containers/PlaceDetail/PlaceDetailScreen';
import AddPlaceScreen from '../containers/PlaceForm/AddPlaceScreen';
import EditPlaceScreen from '../containers/PlaceForm/EditPlaceScreen';
import ReminderCheckScreen from '../containers/Reminders/ReminderCheckScreen';
import PrivacyScreen from '../containers/Settings/PrivacyScreen';
import SyncScreen from '../containers/Sync/SyncScreen';
import UpgradeScreen from '../containers/Upgrade/UpgradeScreen';
import type { RootStackParamList } from '../models/routes';
import { TRANSITION_TIMING } from '../styles/motion';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** No screen is a native modal: iOS would draw it above the lock screen. */
export function RootStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name='Tabs' component={Tabs} />
      <Stack.Screen name='PlaceDetail' component={PlaceDetailScreen} />
      <Stack.Screen name='SharePass' component={SharePassScreen} />
      <Stack.Screen name='ReminderCheck' component={ReminderCheckScreen} />
      <Stack.Screen name='Sync' component={SyncScreen} />
      <Stack.Screen name='Appearance' component={AppearanceScreen} />
      <Stack.Screen name='Companions' component={CompanionsScreen} />
      <Stack.Screen name='Privacy' component={PrivacyScreen} />
      <Stack.Screen name='Backup' component={BackupScreen} />
      <Stack.Screen name='Restore' component={RestoreScreen} />
      <Stack.Screen name='Import' component={ImportScreen} />
      <Stack.Group
        screenOptions={{
          animation: 'slide_from_bottom',
          animationDuration: TRANSITION_TIMING.duration,
          // On iOS 26 it would compete with drags on the map and the slider.
          fullScreenGestureEnabled: false,
        }}>
        <Stack.Screen name='AddPlace' component={AddPlaceScreen} />
        <Stack.Screen name='EditPlace' component={EditPlaceScreen} />
        <Stack.Screen name='LargeCode' component={LargeCodeScreen} />
        <Stack.Screen name='PassViewer' component={PassViewerScreen} />
        <Stack.Screen name='Upgrade' component={UpgradeScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
