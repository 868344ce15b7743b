import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';

import { DeletePlaceSheet } from '../../../components/DeletePlaceSheet';
import {
  filterPlaces,
  isFilterActive,
  type PlaceFilter,
} from '../../../core/places/filterPlaces';
import { sortPlaces, type LocatedPlace } from '../../../core/places/sortPlaces';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useSettings } from '../../../hooks/useSettings';
import { usePlace, usePlaces } from '../../../reducers/PlacesProvider';
import { useSyncRefresh } from '../../Sync/useSyncRefresh';
import { useListInteraction } from '../hooks/useListInteraction';
import { useListPosition } from '../hooks/useListPosition';
import { useNearbyPlace } from '../hooks/useNearbyPlace';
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
  const listRef = useRef<FlashListRef<LocatedPlace>>(null);
  const { isInteracting, touchHandlers, handleScroll } = useListInteraction();
  const [isCardInUse, setIsCardInUse] = useState(false);
  const { position, isConfirmed } = useListPosition(
    () => isCardInUse || isInteracting(),
  );
  const [placeIdToDelete, setPlaceIdToDelete] = useState<string | null>(null);
  const placeToDelete = usePlace(placeIdToDelete);

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [filter]);

  const sortedRows = useMemo(
    () => sortPlaces(places, position, sortOrder),
    [places, position, sortOrder],
  );
  const rows = useMemo(
    () => filterPlaces(sortedRows, filter),
    [sortedRows, filter],
  );
  const isFiltered = isFilterActive(filter);
  const nearby = useNearbyPlace(isConfirmed ? sortedRows : [], now);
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
        ref={listRef}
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
              <NearbyCard
                key={nearbyPlaceId}
                {...nearby}
                now={now}
                onInUseChange={setIsCardInUse}
              />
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
          <View className='pt-6'>
            <NoResults filter={filter} onFilterChange={onFilterChange} />
          </View>
        }
        {...refreshProps}
      />
      <DeletePlaceSheet
        place={placeToDelete}
        onCancel={() => setPlaceIdToDelete(null)}
        onDeleted={() => setPlaceIdToDelete(null)}
      />
    </View>
  );
}
