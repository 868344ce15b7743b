import type { ReactNode } from 'react';
import { View } from 'react-native';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Ticket from 'lucide-react-native/icons/ticket';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../../components/toast';
import { getPin } from '../../../core/places/pin';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useServices } from '../../../hooks/useServices';
import type { Place } from '../../../models/place';
import { RoundAction } from './RoundAction';

interface PlaceActionsProps {
  place: Place;
  onDelete: () => void;
}

export function PlaceActions({
  place,
  onDelete,
}: PlaceActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { links } = useServices();
  const pin = getPin(place);
  const placeId = place.id;

  return (
    <View className='flex-row flex-wrap justify-around gap-2'>
      <RoundAction
        icon={Pencil}
        label={t('common.edit')}
        onPress={() => navigation.navigate('EditPlace', { placeId })}
      />
      <RoundAction
        icon={Ticket}
        label={t('placeDetail.guestPass')}
        onPress={() => navigation.navigate('SharePass', { placeId })}
      />
      {pin && (
        <RoundAction
          icon={Navigation}
          label={t('placeDetail.directions')}
          onPress={() =>
            links
              .openDirections(pin)
              .catch(() => showErrorToast(t('placeDetail.directionsFailed')))
          }
        />
      )}
      <RoundAction
        icon={Trash2}
        label={t('common.delete')}
        color='danger'
        onPress={onDelete}
      />
    </View>
  );
}
