import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { ScreenIntro } from '../../../components/ScreenIntro';
import type { PreviewRow } from '../../../core/import/importPreview';

interface PreviewHeaderProps {
  rows: PreviewRow[];
  onCheckAll: (isChecked: boolean) => void;
}

const MIN_BULK_SELECTION_ROW_COUNT = 7;

export function PreviewHeader({
  rows,
  onCheckAll,
}: PreviewHeaderProps): ReactNode {
  const { t } = useTranslation();
  const count = rows.length;
  return (
    <View className='pb-2'>
      <ScreenIntro
        title={t('importing.preview.title', { count })}
        message={t('importing.preview.message', { count })}
      />
      {count >= MIN_BULK_SELECTION_ROW_COUNT && (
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
      )}
    </View>
  );
}
