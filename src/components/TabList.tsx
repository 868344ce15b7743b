import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** The container of tabs. VoiceOver announces tabs only inside a `tabbar`. */
export function TabList(props: ViewProps): ReactNode {
  return (
    <View
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      collapsable={false}
      {...props}
    />
  );
}
