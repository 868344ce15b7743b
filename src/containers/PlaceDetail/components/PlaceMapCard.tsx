import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SwitchRow } from '../../../components/SwitchRow';
import {
  getPin,
  getPinMovedDistanceM,
  getSavedPin,
} from '../../../core/places/pin';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatter } from '../../../hooks/useFormatter';
import { useServices } from '../../../hooks/useServices';
import type { Place } from '../../../models/place';
import { useTheme } from '../../../reducers/ThemeProvider';
import { usePlaceUpdate } from '../hooks/usePlaceUpdate';

interface PlaceMapCardProps {
  place: Place;
  onReminderEnabled: () => void;
}

/** The pin on a map with the reminder switches, or an offer to add a pin. */
export function PlaceMapCard({
  place,
  onReminderEnabled,
}: PlaceMapCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { MapView } = useServices().views;
  const { colors, isDark } = useTheme();
  const distance = useFormatter().formatDistance(place.radiusM);
  const saveChanges = usePlaceUpdate(place.id);
  const pin = getPin(place);

  function editPin(): void {
    navigation.navigate('EditPlace', { placeId: place.id, section: 'pin' });
  }

  async function setReminder(reminderOn: boolean): Promise<void> {
    const isSaved = await saveChanges({ reminderOn });
    if (isSaved && reminderOn) {
      onReminderEnabled();
    }
  }

  if (pin === null) {
    return (
      <Card>
        <ListRow
          icon={MapPinPlus}
          tone='tint'
          title={t('placeDetail.addPin')}
          subtitle={t('placeDetail.addPinMessage')}
          onPress={editPin}
        />
      </Card>
    );
  }
  return (
    <Card>
      <Pressable
        role='button'
        aria-label={t('placeDetail.editPin')}
        onPress={editPin}
        className='active:opacity-70'>
        <View aria-hidden className='pointer-events-none h-36'>
          <MapView
            center={pin}
            pin={pin}
            savedPin={getPinMovedDistanceM(place) ? getSavedPin(place) : null}
            radiusM={place.radiusM}
            tintColor={colors.tint}
            isDark={isDark}
          />
        </View>
      </Pressable>
      <SwitchRow
        title={t('placeDetail.reminder')}
        subtitle={t('placeDetail.reminderRadius', { distance })}
        isOn={place.reminderOn}
        onChange={setReminder}
      />
      {place.reminderOn && (
        <SwitchRow
          title={t('placeDetail.showCodeOnArrival')}
          subtitle={t(
            place.isCodeShownOnArrival
              ? 'placeDetail.showCodeOnArrivalOn'
              : 'placeDetail.showCodeOnArrivalOff',
          )}
          isOn={place.isCodeShownOnArrival}
          onChange={isCodeShownOnArrival =>
            saveChanges({ isCodeShownOnArrival })
          }
        />
      )}
    </Card>
  );
}
