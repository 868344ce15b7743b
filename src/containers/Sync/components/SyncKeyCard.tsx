import type { ReactNode } from 'react';
import { View } from 'react-native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { CountdownRing } from '../../../components/CountdownRing';
import { Icon } from '../../../components/Icon';
import { Rings } from '../../../components/Rings';
import { Text } from '../../../components/Text';
import { useAuthenticationIcon } from '../../../hooks/useAuthenticationIcon';
import { useSyncKeyReveal } from '../hooks/useSyncKeyReveal';
import { SyncKeyGroups } from './SyncKeyGroups';

export function SyncKeyCard(): ReactNode {
  const { t } = useTranslation();
  const authenticationIcon = useAuthenticationIcon();
  const { revealed, revealKey, hideKey } = useSyncKeyReveal();

  return (
    <View className='gap-3.5 overflow-hidden rounded-code-card bg-tint p-4'>
      <View className='flex-row gap-3'>
        <View accessible className='flex-1'>
          <Text variant='overline' color='black' className='opacity-75'>
            {t('sync.key.overline')}
          </Text>
          <Text variant='cardTitle' color='black'>
            {t('sync.key.title')}
          </Text>
        </View>
        <View className='h-10 w-10 items-center justify-center'>
          <Rings ringCount={5} innerRadius={46} radiusStep={40} />
          {revealed ? (
            <CountdownRing deadline={revealed.deadline} />
          ) : (
            <Icon icon={KeyRound} size={28} color='black' />
          )}
        </View>
      </View>
      <SyncKeyGroups groups={revealed?.groups ?? null} />
      <Button
        label={t(revealed ? 'sync.key.hide' : 'sync.key.show')}
        icon={revealed ? EyeOff : authenticationIcon}
        variant='primaryOnTint'
        size='medium'
        onPress={revealed ? hideKey : revealKey}
      />
    </View>
  );
}
