import type { ReactNode } from 'react';
import { View } from 'react-native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { PlaceSummary } from '../../../models/placeSummary';
import { PlacePhotos } from '../../Photos/PlacePhotos';

/** A place's photos, notes and tags. */
export function PlaceExtras({ place }: { place: PlaceSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: placeId, photoIds, notes, tags } = place;

  if (photoIds.length === 0 && notes === '' && tags.length === 0) {
    return (
      <Button
        label={t('placeDetail.editDetails')}
        icon={Plus}
        variant='secondary'
        size='medium'
        onPress={() =>
          navigation.navigate('EditPlace', { placeId, section: 'details' })
        }
      />
    );
  }
  return (
    <View className='gap-3 rounded-card bg-surface p-3.5'>
      {photoIds.length > 0 && <PlacePhotos photoIds={photoIds} />}
      {notes !== '' && <Text>{notes}</Text>}
      {tags.length > 0 && (
        <View className='flex-row flex-wrap gap-1.5'>
          {tags.map(tag => (
            <Badge key={tag} label={tag} />
          ))}
        </View>
      )}
    </View>
  );
}
