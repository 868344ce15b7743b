import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { CheckboxIndicator } from '../../../components/CheckboxIndicator';
import { CodeText } from '../../../components/CodeText';
import { Text } from '../../../components/Text';
import { spellCode } from '../../../core/format/codeText';
import type { PreviewRow } from '../../../core/import/importPreview';

interface EntryRowProps {
  row: PreviewRow;
  onEdit: () => void;
  onToggle: () => void;
}

export function EntryRow({
  row: { entry, isChecked, isDuplicate },
  onEdit,
  onToggle,
}: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const duplicateLabel = t('importing.preview.duplicate');
  const description = [
    entry.placeName,
    entry.label,
    spellCode(entry.value),
    isDuplicate && duplicateLabel,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View className='min-h-14 flex-row'>
      <Pressable
        role='button'
        aria-label={t('importing.preview.editRow', { description })}
        onPress={() => onEdit()}
        className='flex-1 justify-center py-3 pl-3.5 active:opacity-60'>
        <View className='flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1'>
          <View className='max-w-full items-start'>
            <Text variant='rowTitle' className='max-w-full text-left'>
              {entry.placeName}
            </Text>
            {entry.label !== '' && (
              <Text
                variant='caption'
                color='muted'
                className='max-w-full text-left'>
                {entry.label}
              </Text>
            )}
          </View>
          <View className='max-w-full flex-row flex-wrap items-center gap-x-2'>
            {isDuplicate && <Badge label={duplicateLabel} tone='warning' />}
            <CodeText
              value={entry.value}
              color={isChecked ? 'foreground' : 'muted'}
              className='max-w-full'
            />
          </View>
        </View>
      </Pressable>
      <Pressable
        role='checkbox'
        aria-label={description}
        aria-checked={isChecked}
        onPress={() => onToggle()}
        className='justify-center px-3.5 active:opacity-60'>
        <CheckboxIndicator isChecked={isChecked} />
      </Pressable>
    </View>
  );
}
