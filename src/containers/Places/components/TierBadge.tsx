import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { OptionalContent } from '../../../components/OptionalContent';
import { MAX_FREE_CODE_COUNT } from '../../../constants/limits';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSettings } from '../../../hooks/useSettings';
import { usePlaces } from '../../../reducers/PlacesProvider';

/** Shows "Plus", or the number of free codes in use. */
export function TierBadge(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const places = usePlaces();

  if (useSettings().isPlus) {
    return (
      <OptionalContent>
        <Badge label={t('places.plus')} tone='tint' />
      </OptionalContent>
    );
  }

  const counts = {
    codeCount: places.reduce((sum, place) => sum + place.codes.length, 0),
    maxCount: MAX_FREE_CODE_COUNT,
  };
  return (
    <Pressable
      role='button'
      aria-label={t('places.freeCountLabel', counts)}
      onPress={() => navigation.navigate('Upgrade', { hasPendingSave: false })}
      className='min-h-11 justify-center active:opacity-60'>
      <Badge label={t('places.freeCount', counts)} />
    </Pressable>
  );
}
