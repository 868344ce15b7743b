import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import {
  CardSegment,
  type CardSegmentProps,
} from '../../../components/CardSegment';
import { CATEGORY_ICONS } from '../../../components/categoryIcons';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { Section } from '../../../components/Section';
import { countRecords } from '../../../core/backup/countRecords';
import type { RestoreItem } from '../../../core/backup/planRestore';
import { formatCounts } from '../backupText';

interface RestoreItemRowProps extends CardSegmentProps {
  item: RestoreItem;
  isChecked: boolean;
  onToggle: () => void;
}

/** The first row of each status also renders that section's title. */
export function RestoreItemRow({
  item,
  isFirst,
  isLast,
  isChecked,
  onToggle,
}: RestoreItemRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className='gap-2'>
      {isFirst && (
        <View className='pt-3'>
          <Section title={t(`backup.restore.sections.${item.status}`)} />
        </View>
      )}
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <CheckboxRow
          icon={CATEGORY_ICONS[item.category]}
          title={item.name}
          subtitle={formatCounts({ ...countRecords(item.records), place: 0 })}
          isChecked={isChecked}
          onChange={onToggle}
        />
      </CardSegment>
    </View>
  );
}
