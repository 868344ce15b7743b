import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Chip } from './Chip';

interface SelectionChipsProps {
  rowCount: number;
  onCheckAll: (isChecked: boolean) => void;
}

const MIN_ROW_COUNT = 7;

/** "Select all" and "Select none", shown above a long list of checkboxes. */
export function SelectionChips({
  rowCount,
  onCheckAll,
}: SelectionChipsProps): ReactNode {
  const { t } = useTranslation();
  if (rowCount < MIN_ROW_COUNT) {
    return null;
  }
  return (
    <View className='flex-row flex-wrap gap-x-2'>
      <Chip
        label={t('importing.preview.selectAll')}
        onPress={() => onCheckAll(true)}
      />
      <Chip
        label={t('importing.preview.selectNone')}
        onPress={() => onCheckAll(false)}
      />
    </View>
  );
}
