import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useServices } from '../../../hooks/useServices';
import { WidgetPreview } from './WidgetPreview';

export function WidgetCard(): ReactNode {
  const { t } = useTranslation();
  const { platform } = useServices().config;
  return (
    <Card>
      <View className='flex-row flex-wrap items-center gap-3.5 p-3.5'>
        <WidgetPreview />
        <View className='grow basis-36 gap-1'>
          <Text variant='rowTitle'>{t('companions.widget.heading')}</Text>
          <Text variant='caption' color='muted'>
            {t('companions.widget.message')}
          </Text>
        </View>
      </View>
      <View className='gap-1 p-3.5'>
        <Text variant='caption' color='muted'>
          {t(`companions.widget.instructions.${platform}`)}
        </Text>
        <Text variant='caption' color='muted'>
          {t('companions.widget.location')}
        </Text>
      </View>
    </Card>
  );
}
