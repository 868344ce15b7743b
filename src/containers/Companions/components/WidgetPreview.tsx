import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Logo } from '../../../components/Logo';
import { Rings } from '../../../components/Rings';
import { PreviewText } from './PreviewText';

export function WidgetPreview(): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role='img'
      aria-label={t('companions.widget.previewLabel')}
      className='h-34 w-34 justify-between overflow-hidden rounded-code-card bg-tint p-3.5'>
      <View className='h-8 w-8'>
        <Rings ringCount={4} innerRadius={34} radiusStep={30} />
        <Logo size={32} />
      </View>
      <View>
        <PreviewText
          variant='overline'
          fontSize={12}
          color='black'
          className='opacity-75'>
          {t('companions.widget.nearest')}
        </PreviewText>
        <PreviewText variant='cardTitle' fontSize={22} color='black'>
          {t('categories.home')}
        </PreviewText>
      </View>
    </View>
  );
}
