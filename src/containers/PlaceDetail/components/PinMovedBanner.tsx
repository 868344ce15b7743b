import type { ReactNode } from 'react';
import MapPinX from 'lucide-react-native/icons/map-pin-x';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { getPinMovedDistanceM } from '../../../core/places/pin';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Place } from '../../../models/place';
import { usePlaceUpdate } from '../hooks/usePlaceUpdate';

export function PinMovedBanner({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const saveChanges = usePlaceUpdate(place.id);
  const distanceM = getPinMovedDistanceM(place);

  if (distanceM === null) {
    return null;
  }
  const { lat, lng, savedLat, savedLng } = place;
  return (
    <Banner
      icon={MapPinX}
      title={t('placeDetail.pinMoved.title')}
      message={t('placeDetail.pinMoved.message', {
        distance: formatter.formatDistance(distanceM),
      })}
      actions={[
        {
          label: t('placeDetail.pinMoved.moveBack'),
          onPress: () => saveChanges({ lat: savedLat, lng: savedLng }),
        },
        {
          label: t('placeDetail.pinMoved.keep'),
          onPress: () => saveChanges({ savedLat: lat, savedLng: lng }),
        },
      ]}
    />
  );
}
