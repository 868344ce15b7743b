import type { PropsWithChildren, ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { computeDestinationPoint } from 'geolib';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../../hooks/useFormatter';
import type { PinEditor } from '../../hooks/usePinEditor';

const STEP_M = 10;
const DIRECTIONS = [
  { name: 'north', bearingDegrees: 0 },
  { name: 'east', bearingDegrees: 90 },
  { name: 'south', bearingDegrees: 180 },
  { name: 'west', bearingDegrees: 270 },
] as const;

/** Gives screen readers one action per direction in place of the pin drag. */
export function AccessibleMap({
  editor: { pin, mapCenter, setPin },
  children,
}: PropsWithChildren<{ editor: PinEditor }>): ReactNode {
  const { t } = useTranslation();
  const distance = useFormatter().formatDistance(STEP_M);
  const origin = pin ?? mapCenter;
  const actions = DIRECTIONS.map(({ name }) => ({
    name,
    label: t(`placeForm.pin.move.${name}`, { distance }),
  }));

  function movePin({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = DIRECTIONS.find(
      ({ name }) => name === nativeEvent.actionName,
    );
    if (origin && direction) {
      const { latitude, longitude } = computeDestinationPoint(
        origin,
        STEP_M,
        direction.bearingDegrees,
      );
      setPin({ lat: latitude, lng: longitude });
    }
  }

  return (
    <View
      accessible
      role='img'
      aria-label={t('placeForm.pin.map')}
      accessibilityActions={origin ? actions : []}
      onAccessibilityAction={movePin}
      className='absolute inset-0'>
      {children}
    </View>
  );
}
