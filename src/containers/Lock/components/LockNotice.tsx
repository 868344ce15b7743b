import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { LockNoticeName } from '../selectLockNotice';

export function LockNotice({ notice }: { notice: LockNoticeName }): ReactNode {
  const { t } = useTranslation();
  const title = t(`lock.notices.${notice}.title`);
  useAnnouncement(title);

  return (
    <View accessible className='gap-0.5 rounded-card bg-white/55 p-4'>
      <Text variant='rowTitle' color='black'>
        {title}
      </Text>
      <Text variant='caption' color='black'>
        {t(`lock.notices.${notice}.message`)}
      </Text>
    </View>
  );
}
