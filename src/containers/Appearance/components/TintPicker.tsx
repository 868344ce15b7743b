import type { ReactNode } from 'react';
import { View } from 'react-native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { TINT_IDS, type TintId } from '../../../models/settings';
import { TINTS } from '../../../styles/tints';
import { Swatch, SwatchGrid } from './Swatch';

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
    <SwatchGrid label={t('appearance.tint')}>
      {TINT_IDS.map(tintId => (
        <Swatch
          key={tintId}
          label={t('appearance.tintLabel', {
            name: t(`appearance.tintNames.id${tintId}`),
          })}
          shape='circle'
          isSelected={tintId === selectedId}
          onSelect={() => onSelect(tintId)}>
          <View
            className='flex-1 items-center justify-center rounded-full'
            style={{ backgroundColor: TINTS[tintId].fill }}>
            {tintId === selectedId && (
              <Icon icon={Check} color='black' strokeWidth={2.5} />
            )}
          </View>
        </Swatch>
      ))}
    </SwatchGrid>
  );
}
