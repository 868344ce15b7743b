import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { TINT_IDS, type TintId } from '../../../models/settings';
import { TINTS } from '../../../styles/tints';

interface TintPickerProps {
  selectedId: TintId;
  onSelect: (tintId: TintId) => void;
}

export function TintPicker({
  selectedId,
  onSelect,
}: TintPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role='radiogroup'
      className='flex-row flex-wrap rounded-card bg-surface p-2.5'>
      {TINT_IDS.map(tintId => {
        const isSelected = tintId === selectedId;
        const name = t(`appearance.tintNames.id${tintId}`);
        return (
          <Pressable
            key={tintId}
            role='radio'
            aria-label={t('appearance.tintLabel', { name })}
            aria-checked={isSelected}
            onPress={() => onSelect(tintId)}
            className='aspect-square w-1/5 p-1 active:opacity-60'>
            <View
              className={clsx(
                'flex-1 rounded-full border-2 p-1',
                isSelected ? 'border-foreground' : 'border-transparent',
              )}>
              <View
                className='flex-1 items-center justify-center rounded-full'
                style={{ backgroundColor: TINTS[tintId].fill }}>
                {isSelected && (
                  <Icon icon={Check} color='black' strokeWidth={2.5} />
                )}
              </View>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
