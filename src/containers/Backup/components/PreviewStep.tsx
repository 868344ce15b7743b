import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenIntro } from '../../../components/ScreenIntro';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { SelectionChips } from '../../../components/SelectionChips';
import { selectDefaultKeys } from '../../../core/backup/planRestore';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Backup } from '../../../models/backup';
import { useRestoreItems } from '../hooks/useRestoreItems';
import { RestoreItemRow } from './RestoreItemRow';

interface PreviewStepProps {
  backup: Backup;
  onConfirm: (selectedKeys: ReadonlySet<string>) => void;
  onClose: () => void;
}

export function PreviewStep({
  backup,
  onConfirm,
  onClose,
}: PreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const time = useFormatter().formatDateTime(Date.parse(backup.createdAt));
  const items = useRestoreItems(backup);
  const [selectedKeys, setSelectedKeys] = useState(() =>
    selectDefaultKeys(items),
  );
  const selectedCount = items.filter(item => selectedKeys.has(item.key)).length;

  function toggleKey(key: string): void {
    const nextKeys = new Set(selectedKeys);
    if (!nextKeys.delete(key)) {
      nextKeys.add(key);
    }
    setSelectedKeys(nextKeys);
  }

  function checkAllItems(isChecked: boolean): void {
    setSelectedKeys(new Set(isChecked ? items.map(item => item.key) : []));
  }

  if (items.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          title={t('backup.restore.upToDateTitle')}
          message={t('backup.restore.upToDateMessage')}>
          <Button label={t('common.done')} onPress={onClose} />
        </EmptyState>
      </ScreenScrollView>
    );
  }
  return (
    <>
      <View className='flex-1 px-4 pt-1'>
        <FlashList
          data={items}
          keyExtractor={item => item.key}
          ListHeaderComponent={
            <>
              <ScreenIntro
                title={t('backup.restore.previewTitle')}
                message={t('backup.restore.previewMessage', { time })}
              />
              <SelectionChips
                rowCount={items.length}
                onCheckAll={checkAllItems}
              />
            </>
          }
          ListFooterComponent={<View className='h-6' />}
          renderItem={({ item, index }) => (
            <RestoreItemRow
              item={item}
              isFirst={items[index - 1]?.status !== item.status}
              isLast={items[index + 1]?.status !== item.status}
              isChecked={selectedKeys.has(item.key)}
              onToggle={() => toggleKey(item.key)}
            />
          )}
        />
      </View>
      <ScreenFooter>
        <Button
          label={t('backup.restore.confirm', { count: selectedCount })}
          isDisabled={selectedCount === 0}
          onPress={() => onConfirm(selectedKeys)}
        />
      </ScreenFooter>
    </>
  );
}
