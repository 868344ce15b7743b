import {
  useCallback,
  useEffect,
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
  isFilterActive,
  type PlaceFilter,
} from '../../../core/places/filterPlaces';
import type { LocatedPlace } from '../../../core/places/sortPlaces';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { usePlace } from '../../../reducers/PlacesProvider';
import { BackupSuggestionBanner } from '../../Backup/BackupSuggestionBanner';
import { useSyncRefresh } from '../../Sync/useSyncRefresh';
import { useListInteraction } from '../hooks/useListInteraction';
import { usePlaceRows } from '../hooks/usePlaceRows';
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
  footer: { paddingTop: 12 },
});

export function PlaceList({
  filter,
  onFilterChange,
}: PlaceListProps): ReactNode {
  const now = useCurrentTime();
  const refreshProps = useSyncRefresh();
  const listRef = useRef<FlashListRef<LocatedPlace>>(null);
  const { isInteracting, touchHandlers, handleScroll } = useListInteraction();
  const [isCardInUse, setIsCardInUse] = useState(false);
  const { rows, nearby, hasPosition } = usePlaceRows({
    filter,
    now,
    isPositionPaused: () => isCardInUse || isInteracting(),
  });
  const [placeIdToDelete, setPlaceIdToDelete] = useState<string | null>(null);
  const placeToDelete = usePlace(placeIdToDelete);
  const isFiltered = isFilterActive(filter);
  const nearbyPlaceId = nearby?.place.id;

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [filter]);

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
            {!isFiltered && !nearby && <BackupSuggestionBanner />}
            {rows.length > 0 && (
              <ListHeading
                resultCount={isFiltered ? rows.length : null}
                canSortByDistance={hasPosition}
              />
            )}
          </View>
        }
        // Under the card, the suggestion would push the rows off the screen.
        ListFooterComponent={
          !isFiltered && nearby ? <BackupSuggestionBanner /> : null
        }
        ListFooterComponentStyle={styles.footer}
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
