import { memo, type ReactNode } from 'react';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '../../../components/Badge';
import { CardSegment } from '../../../components/CardSegment';
import { CATEGORY_ICONS } from '../../../components/categoryIcons';
import { CodeMask } from '../../../components/CodeMask';
import { buildRowLabel, RowContent } from '../../../components/RowContent';
import { areAllExpired } from '../../../core/places/expiry';
import type { LocatedPlace } from '../../../core/places/sortPlaces';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatter } from '../../../hooks/useFormatter';
import type { PlaceSummary } from '../../../models/placeSummary';
import { SwipeToDelete } from './SwipeToDelete';

interface PlaceRowProps extends LocatedPlace {
  now: number;
  isNearby: boolean;
  isFirst: boolean;
  isLast: boolean;
  onDelete: (placeId: string) => void;
}

function selectBadge(
  place: PlaceSummary,
  now: number,
  t: TFunction,
): BadgeProps | undefined {
  if (areAllExpired(place.codes, now)) {
    return { label: t('codes.expired'), tone: 'danger' };
  }
  return place.lat === null ? { label: t('places.noPin') } : undefined;
}

export const PlaceRow = memo((props: PlaceRowProps): ReactNode => {
  const { place, distanceM, now, isNearby, isFirst, isLast, onDelete } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const codeCount = place.codes.length;

  const details = [
    t(`categories.${place.category}`),
    codeCount === 1 ? place.tags[0] : t('codes.count', { count: codeCount }),
    distanceM !== null && formatter.formatDistance(distanceM),
  ];
  const content = {
    title: place.name,
    subtitle: details.filter(Boolean).join(' · '),
    badge: selectBadge(place, now, t),
  };

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <SwipeToDelete
        itemId={place.id}
        label={buildRowLabel(content)}
        deleteLabel={t('places.deleteNamed', { name: place.name })}
        onPress={() =>
          navigation.navigate('PlaceDetail', { placeId: place.id })
        }
        onDelete={() => onDelete(place.id)}>
        <RowContent
          {...content}
          icon={CATEGORY_ICONS[place.category]}
          tone={isNearby ? 'tint' : 'neutral'}
          trailing={codeCount > 0 && <CodeMask />}
        />
      </SwipeToDelete>
    </CardSegment>
  );
});
