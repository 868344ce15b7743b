import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { AppIconImage } from '../../../../components/AppIconImage';
import { Text } from '../../../../components/Text';
import { useSettings } from '../../../../hooks/useSettings';

interface ReminderPreviewProps {
  placeName: string;
  isCodeShown: boolean;
}

/** The place's arrival notification, with a mask in place of its code. */
export function ReminderPreview({
  placeName: name,
  isCodeShown,
}: ReminderPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { iconId } = useSettings();
  const title = isCodeShown
    ? t('reminders.notification.title')
    : t('reminders.notification.namedTitle', { name });
  const body = isCodeShown
    ? t('placeForm.reminder.previewBody', { name })
    : t('reminders.notification.lockedBody');

  return (
    <View
      accessible
      aria-label={t('placeForm.reminder.previewLabel', { title, body })}
      className='mx-3.5 flex-row items-center gap-2.5 rounded-tile bg-surface p-2.5'>
      <AppIconImage iconId={iconId} size={36} />
      <View className='flex-1'>
        <View className='flex-row gap-2'>
          <Text variant='label' className='flex-1 text-left'>
            {title}
          </Text>
          <Text variant='caption' color='muted'>
            {t('placeForm.reminder.previewTime')}
          </Text>
        </View>
        <Text variant='caption' className='text-left'>
          {body}
        </Text>
      </View>
    </View>
  );
}
