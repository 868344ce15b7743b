import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import KeyRound from 'lucide-react-native/icons/key-round';
import Settings from 'lucide-react-native/icons/settings';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';

import { Icon } from '../components/Icon';
import { TabList } from '../components/TabList';
import { Text } from '../components/Text';
import { useToastClearance } from '../hooks/useToastClearance';

const MAX_LABEL_FONT_SCALE = 1.4;

const TABS = [
  { name: 'Places', icon: KeyRound },
  { name: 'Passes', icon: Ticket },
  { name: 'Settings', icon: Settings },
] as const;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const handleLayout = useToastClearance();

  function openTab(index: number): void {
    const { key, name } = state.routes[index];
    // `useScrollToTop` listens to this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <TabList
      onLayout={handleLayout}
      className='flex-row border-t border-border bg-surface'
      style={{
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}>
      {TABS.map(({ name, icon }, index) => {
        const isSelected = index === state.index;
        return (
          <Pressable
            key={name}
            role='tab'
            aria-selected={isSelected}
            onPress={() => openTab(index)}
            className='flex-1 items-center gap-0.5 pb-1 pt-2 active:opacity-60'>
            <View
              className={clsx(
                'h-7.5 w-14 items-center justify-center rounded-full',
                isSelected ? 'bg-tint' : 'bg-surface',
              )}>
              <Icon icon={icon} color={isSelected ? 'black' : 'muted'} />
            </View>
            <Text
              variant='badge'
              color={isSelected ? 'foreground' : 'muted'}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </TabList>
  );
}
