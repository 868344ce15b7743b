import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';

import { MASK_DOT_INDEXES } from './CodeMask';
import { Icon } from './Icon';
import { Logo } from './Logo';
import { Rings } from './Rings';

/** A tilted code card: tinted with the logo, or gray with `icon`. */
export function CardIllustration({ icon }: { icon?: LucideIcon }): ReactNode {
  return (
    <View aria-hidden className='h-63 w-63 items-center justify-center'>
      <Rings
        ringCount={3}
        innerRadius={68}
        radiusStep={28}
        color='border'
        opacity={1}
      />
      <View className='absolute left-15 top-14 h-24 w-40 rotate-12 rounded-card border border-border bg-surface' />
      <View
        className={clsx(
          'h-28 w-44 -rotate-6 justify-between rounded-card p-4',
          icon ? 'bg-border' : 'bg-tint',
        )}>
        {icon ? <Icon icon={icon} size={26} /> : <Logo size={28} />}
        <View className='flex-row gap-1.5'>
          {MASK_DOT_INDEXES.map(index => (
            <View
              key={index}
              className={clsx(
                'h-9 flex-1 items-center justify-center rounded-tile',
                icon ? 'bg-surface/60' : 'bg-white/55',
              )}>
              <View
                className={clsx(
                  'h-3 w-3 rounded-full',
                  icon ? 'bg-foreground' : 'bg-black',
                )}
              />
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}
