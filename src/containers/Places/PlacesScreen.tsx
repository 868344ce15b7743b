import { useState, type ReactNode } from 'react';
import { useIsFocused } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePositionTracking } from '../../hooks/usePositionTracking';
import { usePlaces } from '../../reducers/PlacesProvider';
import { QuickAddSheet } from '../PlaceForm/QuickAddSheet';
import { EmptyPlaces } from './components/EmptyPlaces';
import { FilterablePlaceList } from './components/FilterablePlaceList';
import { TierBadge } from './components/TierBadge';

export default function PlacesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const places = usePlaces();
  const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);
  // As the list's key, it clears a filter that would hide the new place.
  const [quickAddCount, setQuickAddCount] = useState(0);

  usePositionTracking(useIsFocused());

  return (
    <Screen>
      <TabHeader
        title={t('places.title')}
        badge={<TierBadge />}
        actions={
          <>
            <IconButton
              icon={Zap}
              label={t('places.quickAdd')}
              onPress={() => setIsQuickAddOpen(true)}
            />
            <IconButton
              icon={Plus}
              iconSize={22}
              label={t('places.addPlace')}
              variant='inverse'
              onPress={() => navigation.navigate('AddPlace')}
            />
          </>
        }
      />
      {places.length === 0 ? (
        <EmptyPlaces onQuickAdd={() => setIsQuickAddOpen(true)} />
      ) : (
        <FilterablePlaceList key={quickAddCount} />
      )}
      <QuickAddSheet
        isOpen={isQuickAddOpen}
        onSaved={() => setQuickAddCount(count => count + 1)}
        onClose={() => setIsQuickAddOpen(false)}
      />
    </Screen>
  );
}
