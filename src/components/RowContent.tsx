import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';

import { Badge, type BadgeProps } from './Badge';
import { IconTile } from './IconTile';
import { OptionalContent } from './OptionalContent';
import { Text } from './Text';
import type { Tone } from './tones';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Colors the icon tile; `danger` also colors the title. */
  tone?: Tone;
  badge?: BadgeProps;
  trailing?: ReactNode;
}

/** Joins the texts that a screen reader announces for a row. */
export function buildRowLabel({
  title,
  subtitle,
  badge,
}: RowContentProps): string {
  return [title, subtitle, badge?.label].filter(Boolean).join(', ');
}

/** The layout of a list row. The badge wraps under the title at large text. */
export function RowContent({
  title,
  subtitle,
  icon,
  tone,
  badge,
  trailing,
}: RowContentProps): ReactNode {
  return (
    <View className='min-h-14 flex-row items-center gap-3 px-3.5 py-3'>
      {icon && (
        <OptionalContent>
          <IconTile icon={icon} tone={tone} />
        </OptionalContent>
      )}
      <View className='flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1'>
        <View className='max-w-full shrink'>
          <Text
            variant='rowTitle'
            color={tone === 'danger' ? 'danger' : 'foreground'}
            className='text-left'>
            {title}
          </Text>
          {subtitle ? (
            <Text variant='caption' color='muted' className='text-left'>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {badge && <Badge {...badge} />}
      </View>
      {trailing}
    </View>
  );
}
