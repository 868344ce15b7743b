import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Tag from 'lucide-react-native/icons/tag';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '../../../components/categoryIcons';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { SearchField } from '../../../components/SearchField';
import type { PlaceFilter } from '../../../core/places/filterPlaces';
import { CATEGORIES } from '../../../models/place';
import { TagFilterSheet } from './TagFilterSheet';

interface PlaceFilterBarProps {
  filter: PlaceFilter;
  onChange: (filter: PlaceFilter) => void;
}

export function PlaceFilterBar({
  filter,
  onChange,
}: PlaceFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const [isTagSheetOpen, setIsTagSheetOpen] = useState(false);

  return (
    <View className='gap-2 pb-2 pt-1'>
      <View className='flex-row items-center gap-2 px-4'>
        <View className='flex-1'>
          <SearchField
            label={t('places.search')}
            query={filter.query}
            onChangeQuery={query => onChange({ ...filter, query })}
          />
        </View>
        <IconButton
          icon={Tag}
          label={t('places.tagFilter.title')}
          variant={filter.tag === null ? 'surface' : 'primary'}
          onPress={() => setIsTagSheetOpen(true)}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps='handled'
        contentContainerClassName='gap-2 px-4'>
        {filter.tag !== null && (
          <Chip
            label={t('places.tagFilter.remove', { tag: filter.tag })}
            icon={X}
            isSelected
            onPress={() => onChange({ ...filter, tag: null })}
          />
        )}
        <Chip
          role='radio'
          label={t('places.allCategories')}
          isSelected={filter.category === null}
          onPress={() => onChange({ ...filter, category: null })}
        />
        {CATEGORIES.map(category => (
          <Chip
            key={category}
            role='radio'
            label={t(`places.categoryFilters.${category}`)}
            icon={CATEGORY_ICONS[category]}
            isSelected={filter.category === category}
            onPress={() => onChange({ ...filter, category })}
          />
        ))}
      </ScrollView>
      <TagFilterSheet
        isOpen={isTagSheetOpen}
        selectedTag={filter.tag}
        onSelect={tag => {
          onChange({ ...filter, tag });
          setIsTagSheetOpen(false);
        }}
        onClose={() => setIsTagSheetOpen(false)}
      />
    </View>
  );
}
