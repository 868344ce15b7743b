import type { ReactNode } from 'react';
import { View } from 'react-native';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { SECOND_MS } from '../../../constants/durations';
import { selectQuickAddPin } from '../../../core/places/quickAdd';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useRuntime } from '../../../hooks/useRuntime';
import { useStoreValue } from '../../../hooks/useStoreValue';

/** Says whether a save at this moment would include a pin. */
export function QuickAddPinHint(): ReactNode {
  const { t } = useTranslation();
  const fix = useStoreValue(useRuntime().position);
  const hasPin = selectQuickAddPin(fix, useCurrentTime(SECOND_MS)) !== null;
  return (
    <View className='flex-row items-center gap-2 py-1'>
      <Icon icon={hasPin ? MapPinCheck : MapPinOff} size={16} color='muted' />
      <Text variant='caption' color='muted' className='shrink'>
        {t(
          hasPin
            ? 'placeForm.quickAdd.withPin'
            : 'placeForm.quickAdd.withoutPin',
        )}
      </Text>
    </View>
  );
}
