import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Logo } from '../../../components/Logo';
import { Rings } from '../../../components/Rings';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../reducers/ThemeProvider';

export function PlusCard(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View className='mb-1 min-h-46 justify-between gap-6 overflow-hidden rounded-code-card border border-white/15 bg-black p-5'>
      <View className='flex-row items-center justify-between gap-3'>
        <Text variant='heading' color='white' className='shrink'>
          {t('common.appName')}{' '}
          <Text variant='heading' color='tint'>
            {t('upgrade.plus')}
          </Text>
        </Text>
        <View>
          <Rings
            ringCount={5}
            innerRadius={46}
            radiusStep={44}
            color='tint'
            opacity={0.3}
          />
          <Logo size={42} color={colors.tint} />
        </View>
      </View>
      <Text variant='overline' color='white'>
        {t('upgrade.cardFooter')}
      </Text>
    </View>
  );
}
