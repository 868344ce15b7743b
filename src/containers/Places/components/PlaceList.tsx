import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';

import { DeletePlaceSheet } from '../../../components/DeletePlaceSheet';
import {
  filterPlaces,
  isFilterActive,
  type PlaceFilter,
} from '../../../core/places/filterPlaces';
import { findNearbyPlace } from '../../../core/places/findNearbyPlace';
import { sortPlaces, type LocatedPlace } from '../../../core/places/sortPlaces';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useSettings } from '../../../hooks/useSettings';
import { usePlaces } from '../../../reducers/PlacesProvider';
import { useSyncRefresh } from '../../Sync/useSyncRefresh';
import { useListPosition } from '../hooks/useListPosition';
import { ListHeading } from './ListHeading';
import { NearbyCard } from './NearbyCard';
import { NoResults } from './NoResults';
import { PlaceRow } from './PlaceRow';
import { PlacesBanners } from './PlacesBanners';

interface PlaceListProps {
  filter: PlaceFilter;
  onFilterChange: (filter: PlaceFilter) => void;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingBottom: 24 },
});

export function PlaceList({
  filter,
  onFilterChange,
}: PlaceListProps): ReactNode {
  const places = usePlaces();
  const { sortOrder } = useSettings();
  const now = useCurrentTime();
  const refreshProps = useSyncRefresh();
  const { position, touchHandlers, handleScroll } = useListPosition();
  const [placeIdToDelete, setPlaceIdToDelete] = useState<string | null>(null);

  const sortedRows = useMemo(
    () => sortPlaces(places, position, sortOrder),
    [places, position, sortOrder],
  );
  const rows = useMemo(
    () => filterPlaces(sortedRows, filter),
    [sortedRows, filter],
  );
  const isFiltered = isFilterActive(filter);
  const nearby = findNearbyPlace(sortedRows, now);
  const nearbyPlaceId = nearby?.place.id;

  const renderRow = useCallback(
    ({ item, index }: ListRenderItemInfo<LocatedPlace>) => (
      <PlaceRow
        {...item}
        now={now}
        isNearby={item.place.id === nearbyPlaceId}
        isFirst={index === 0}
        isLast={index === rows.length - 1}
        onDelete={setPlaceIdToDelete}
      />
    ),
    [nearbyPlaceId, now, rows.length],
  );

  return (
    <View className='flex-1' {...touchHandlers}>
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.place.id}
        onScroll={handleScroll}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode='on-drag'
        keyboardShouldPersistTaps='handled'
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View className='gap-3'>
            {!isFiltered && nearby && (
              <NearbyCard key={nearbyPlaceId} {...nearby} now={now} />
            )}
            {!isFiltered && <PlacesBanners />}
            {rows.length > 0 && (
              <ListHeading
                resultCount={isFiltered ? rows.length : null}
                canSortByDistance={position !== null}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <NoResults filter={filter} onFilterChange={onFilterChange} />
        }
        {...refreshProps}
      />
      <DeletePlaceSheet
        placeId={placeIdToDelete}
        onClose={() => setPlaceIdToDelete(null)}
      />
    </View>
  );
}
