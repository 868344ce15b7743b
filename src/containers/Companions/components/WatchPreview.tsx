import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '../../../components/categoryIcons';
import { Icon } from '../../../components/Icon';
import { REVEAL_TIMEOUT_MS, SECOND_MS } from '../../../constants/durations';
import type { Category } from '../../../models/place';
import { PreviewText } from './PreviewText';

function WatchFrame({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View className='h-42 max-w-38 flex-1 gap-1.5 overflow-hidden rounded-sheet border-4 border-muted/40 bg-black p-2.5'>
      <PreviewText variant='label' fontSize={14} color='tint'>
        {title}
      </PreviewText>
      {children}
    </View>
  );
}

interface PlaceRowProps {
  category: Category;
  isNearest?: boolean;
}

function PlaceRow({ category, isNearest }: PlaceRowProps): ReactNode {
  const { t } = useTranslation();
  const color = isNearest ? 'black' : 'white';
  return (
    <View
      className={clsx(
        'flex-1 flex-row items-center gap-1.5 rounded-tile px-2',
        isNearest ? 'bg-tint' : 'bg-white/10',
      )}>
      <Icon icon={CATEGORY_ICONS[category]} size={14} color={color} />
      <PreviewText variant='badge' fontSize={13} color={color}>
        {t(`categories.${category}`)}
      </PreviewText>
    </View>
  );
}

export function WatchPreview(): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role='img'
      aria-label={t('companions.watch.previewLabel')}
      className='flex-row justify-center gap-3'>
      <WatchFrame title={t('common.tabs.Places')}>
        <PlaceRow category='home' isNearest />
        <PlaceRow category='office' />
        <PlaceRow category='gym' />
      </WatchFrame>
      <WatchFrame title={t('categories.home')}>
        <View className='flex-1 justify-center'>
          <PreviewText
            variant='caption'
            fontSize={13}
            color='white'
            className='opacity-70'>
            {t('codes.defaultLabel')}
          </PreviewText>
          <PreviewText variant='code' fontSize={30} color='white'>
            {t('companions.watch.previewCode')}
          </PreviewText>
        </View>
        <View className='h-9 w-9 items-center justify-center rounded-full border-2 border-tint'>
          <PreviewText variant='badge' fontSize={13} color='tint'>
            {REVEAL_TIMEOUT_MS / SECOND_MS}
          </PreviewText>
        </View>
      </WatchFrame>
    </View>
  );
}
