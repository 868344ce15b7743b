import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { DeletePlaceSheet } from '../../components/DeletePlaceSheet';
import { MissingPlace } from '../../components/MissingPlace';
import { OptionalContent } from '../../components/OptionalContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { PlaceSummary } from '../../models/placeSummary';
import type { ScreenProps } from '../../models/routes';
import { usePlace } from '../../reducers/PlacesProvider';
import { ReminderPermissionSheet } from '../Reminders/ReminderPermissionSheet';
import { PinMovedBanner } from './components/PinMovedBanner';
import { PlaceActions } from './components/PlaceActions';
import { PlaceCodes } from './components/PlaceCodes';
import { PlaceExtras } from './components/PlaceExtras';
import { PlaceMapCard } from './components/PlaceMapCard';

export default function PlaceDetailScreen({
  navigation,
  route,
}: ScreenProps<'PlaceDetail'>): ReactNode {
  const { t } = useTranslation();
  const { placeId, isReminderNew = false } = route.params;
  // A snapshot, which stays on screen from the deletion until the screen closes.
  const [placeToDelete, setPlaceToDelete] = useState<PlaceSummary>();
  const place = usePlace(placeId) ?? placeToDelete;

  return (
    <Screen>
      <ScreenHeader
        title={place?.name}
        onBack={navigation.goBack}
        trailing={
          place && (
            <OptionalContent>
              <Badge label={t(`categories.${place.category}`)} />
            </OptionalContent>
          )
        }
      />
      <ScreenScrollView>
        {place ? (
          <>
            <PinMovedBanner place={place} />
            <PlaceCodes place={place} />
            <PlaceActions
              place={place}
              onDelete={() => setPlaceToDelete(place)}
            />
            <PlaceMapCard
              place={place}
              onReminderEnabled={() =>
                navigation.setParams({ isReminderNew: true })
              }
            />
            <PlaceExtras place={place} />
          </>
        ) : (
          <MissingPlace />
        )}
      </ScreenScrollView>
      <DeletePlaceSheet
        place={placeToDelete}
        onCancel={() => setPlaceToDelete(undefined)}
        onDeleted={navigation.goBack}
      />
      <ReminderPermissionSheet
        isRequested={isReminderNew}
        onClose={() => navigation.setParams({ isReminderNew: false })}
      />
    </Screen>
  );
}
