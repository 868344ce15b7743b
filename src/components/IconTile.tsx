import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';

import { Icon } from './Icon';
import { TONES, type Tone } from './tones';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'neutral' }: IconTileProps): ReactNode {
  const { className, color } = TONES[tone];
  return (
    <View
      className={clsx(
        'h-10.5 w-10.5 items-center justify-center rounded-tile',
        className,
      )}>
      <Icon icon={icon} color={tone === 'neutral' ? 'foreground' : color} />
    </View>
  );
}
