import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { ScreenIntro } from '../../../components/ScreenIntro';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import { listTags } from '../../../core/places/filterPlaces';
import { usePlaces } from '../../../reducers/PlacesProvider';

interface TagFilterSheetProps extends SheetProps {
  selectedTag: string | null;
  onSelect: (tag: string | null) => void;
}

export function TagFilterSheet({
  selectedTag,
  onSelect,
  ...sheetProps
}: TagFilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const places = usePlaces();
  const tags = useMemo(() => listTags(places), [places]);

  return (
    <Sheet {...sheetProps}>
      <ScreenIntro
        title={t('places.tagFilter.title')}
        message={tags.length === 0 ? t('places.tagFilter.empty') : undefined}
      />
      <View className='flex-row flex-wrap gap-x-2 pb-2'>
        {tags.map(tag => (
          <Chip
            key={tag}
            role='radio'
            label={tag}
            isSelected={tag === selectedTag}
            onPress={() => onSelect(tag === selectedTag ? null : tag)}
          />
        ))}
      </View>
    </Sheet>
  );
}
