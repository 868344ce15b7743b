import { useState, type ReactNode } from 'react';

import { MissingPlace } from '../../components/MissingPlace';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { ScreenProps } from '../../models/routes';
import { usePlace } from '../../reducers/PlacesProvider';
import { EditPlaceForm } from './components/EditPlaceForm';

export default function EditPlaceScreen({
  navigation,
  route,
}: ScreenProps<'EditPlace'>): ReactNode {
  const { placeId, section = 'name' } = route.params;
  // A snapshot, because the form must outlive a lock and a synced deletion.
  const [place] = useState(usePlace(placeId));

  if (place === undefined) {
    return (
      <Screen>
        <ScreenHeader backIcon='close' onBack={navigation.goBack} />
        <ScreenScrollView>
          <MissingPlace />
        </ScreenScrollView>
      </Screen>
    );
  }
  return <EditPlaceForm place={place} initialSection={section} />;
}
