import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { clsx } from 'clsx';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { TRANSITION_TIMING } from '../styles/motion';
import { buildRowLabel, RowContent, type RowContentProps } from './RowContent';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** A row that is a switch as a whole. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled = false,
  ...content
}: SwitchRowProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TRANSITION_TIMING) },
    ],
  }));

  return (
    <Pressable
      role='switch'
      aria-label={buildRowLabel(content)}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className='active:opacity-70'>
      <RowContent
        {...content}
        trailing={
          <View
            className={clsx(
              'h-8 w-13 rounded-full p-1',
              isOn ? 'bg-tint' : 'bg-muted/40',
              isDisabled && 'opacity-40',
            )}>
            <Animated.View style={thumbStyle}>
              <View className='h-6 w-6 rounded-full bg-white' />
            </Animated.View>
          </View>
        }
      />
    </Pressable>
  );
}
