import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useSettings, useSettingsUpdate } from '../../../hooks/useSettings';

interface ListHeadingProps {
  /** Null when no filter is active. */
  resultCount: number | null;
  canSortByDistance: boolean;
}

export function ListHeading({
  resultCount,
  canSortByDistance,
}: ListHeadingProps): ReactNode {
  const { t } = useTranslation();
  const saveSettings = useSettingsUpdate();
  const { sortOrder } = useSettings();
  const order = t(`places.sortOrder.${sortOrder}`);

  function toggleSortOrder(): void {
    saveSettings({ sortOrder: sortOrder === 'distance' ? 'name' : 'distance' });
  }

  return (
    <View className='-mt-1 min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-1'>
      <Text role='heading' variant='overline' color='muted'>
        {resultCount === null
          ? t('places.allPlaces')
          : t('places.resultCount', { count: resultCount })}
      </Text>
      {canSortByDistance && (
        <Pressable
          role='button'
          aria-label={t('places.sortLabel', { order })}
          onPress={toggleSortOrder}
          className='min-h-11 flex-row items-center gap-1 active:opacity-60'>
          <Icon icon={ArrowUpDown} size={14} color='muted' />
          <Text variant='label' color='muted'>
            {order}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
