import { useState, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';

import { SheetHost } from '../components/SheetHost';
import type { RootStackParamList } from '../models/routes';
import { useTheme } from '../reducers/ThemeProvider';
import { RootStack } from './RootStack';
import { useIncomingLinks } from './useIncomingLinks';

export function RootNavigator(): ReactNode {
  const { colors, isDark } = useTheme();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);

  useIncomingLinks(navigationRef, isReady);

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => setIsReady(true)}
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SheetHost>
        <RootStack />
      </SheetHost>
    </NavigationContainer>
  );
}
