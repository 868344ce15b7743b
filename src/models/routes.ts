import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type PlaceFormSection = 'name' | 'pin' | 'codes' | 'details';

export type TabParamList = {
  Places: undefined;
  Passes: undefined;
  Settings: undefined;
};

/** Parameters never hold a code's value. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `isReminderNew` asks for the permissions that reminders still lack. */
  PlaceDetail: { placeId: string; isReminderNew?: boolean };
  LargeCode: { placeId: string; revealDeadline: number };
  AddPlace: { name?: string } | undefined;
  EditPlace: { placeId: string; section?: PlaceFormSection };
  ReminderCheck: undefined;
  SharePass: { placeId: string };
  PassViewer: { link: string } | { receivedPassId: string };
  Upgrade: { hasPendingSave: boolean };
  Sync: undefined;
  Appearance: undefined;
  Companions: undefined;
  Privacy: undefined;
  Backup: undefined;
  Restore: undefined;
  Import: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;
