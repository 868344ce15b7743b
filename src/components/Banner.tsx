import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { OptionalContent } from './OptionalContent';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface BannerProps {
  title: string;
  message?: string;
  /** A `danger` banner is also announced when it appears. */
  tone?: Tone;
  icon?: LucideIcon;
  /** The first action is the primary one. */
  actions?: Pick<ButtonProps, 'label' | 'onPress' | 'isLoading'>[];
}

export function Banner({
  title,
  message,
  tone = 'warning',
  icon = tone === 'warning' || tone === 'danger' ? TriangleAlert : Info,
  actions = [],
}: BannerProps): ReactNode {
  const { className, color } = TONES[tone];
  useAnnouncement(tone === 'danger' ? title : undefined);

  return (
    <View className={clsx('gap-3 rounded-card p-3.5', className)}>
      <View accessible className='flex-row gap-2.5'>
        <OptionalContent>
          <Icon icon={icon} size={21} color={color} />
        </OptionalContent>
        <View className='flex-1 gap-0.5'>
          <Text variant='rowTitle' color={color}>
            {title}
          </Text>
          {message ? (
            <Text variant='caption' color={color}>
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {actions.length > 0 && (
        <View className='flex-row flex-wrap gap-2'>
          {actions.map((action, index) => (
            <Button
              key={action.label}
              variant={index === 0 ? 'inverse' : 'surface'}
              size='medium'
              className='max-w-full grow'
              {...action}
            />
          ))}
        </View>
      )}
    </View>
  );
}
