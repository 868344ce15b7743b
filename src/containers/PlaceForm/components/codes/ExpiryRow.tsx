import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useField } from 'formik';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { ExpirySheet } from '../../../../components/ExpirySheet';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { isExpired } from '../../../../core/places/expiry';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import { useFormatter } from '../../../../hooks/useFormatter';

/** Shows and edits the expiry at the Formik `path`. */
export function ExpiryRow({ path }: { path: string }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [{ value: expiresAt }, , { setValue }] = useField<string | null>(path);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasExpired = isExpired({ expiresAt }, useCurrentTime());
  const label = t(hasExpired ? 'codes.expired' : 'placeForm.expiry.label');
  const expiryText =
    expiresAt === null
      ? t('placeForm.expiry.never')
      : formatter.formatExpiry(Date.parse(expiresAt));

  return (
    <>
      <Pressable
        role='button'
        aria-label={`${label}, ${expiryText}`}
        onPress={() => setIsSheetOpen(true)}
        className='mt-1 min-h-11.5 flex-row items-center gap-2 active:opacity-60'>
        <Icon icon={CalendarClock} size={18} />
        <View className='flex-1 flex-row flex-wrap justify-between gap-x-2'>
          <Text color={hasExpired ? 'danger' : 'foreground'}>{label}</Text>
          <Text color='muted' className='max-w-full'>
            {expiryText}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} color='muted' />
      </Pressable>
      <ExpirySheet
        isOpen={isSheetOpen}
        title={t('placeForm.expiry.title')}
        expiresAt={expiresAt}
        onChange={setValue}
        onClear={expiresAt === null ? undefined : () => setValue(null)}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
