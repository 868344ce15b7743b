import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useField } from 'formik';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../../components/Chip';
import { FieldGroup } from '../../../../components/FieldGroup';
import { listTagsByUsage, resolveTag } from '../../../../core/places/tags';
import { usePlaces } from '../../../../reducers/PlacesProvider';
import { NewTagSheet } from './NewTagSheet';

const MAX_SUGGESTION_COUNT = 12;

function appendTags(tags: string[], newTags: string[]): string[] {
  return Array.from(new Set([...tags, ...newTags]));
}

/** Offers the place's tags and the most used tags of the other places. */
export function TagField(): ReactNode {
  const { t } = useTranslation();
  const places = usePlaces();
  const knownTags = useMemo(() => listTagsByUsage(places), [places]);
  const [{ value: tags }, { error }, { setValue }] = useField<string[]>('tags');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Held in state, so that a chip keeps its position when it is toggled.
  const [options, setOptions] = useState(() =>
    appendTags(tags, knownTags.slice(0, MAX_SUGGESTION_COUNT)),
  );

  function selectTag(tag: string): void {
    setOptions(appendTags(options, [tag]));
    setValue(appendTags(tags, [tag]));
  }

  function deselectTag(tag: string): void {
    setValue(tags.filter(other => other !== tag));
  }

  return (
    <FieldGroup label={t('placeForm.tags.label')} error={error}>
      <View className='-my-1 flex-row flex-wrap gap-x-2'>
        {options.map(tag => {
          const isSelected = tags.includes(tag);
          return (
            <Chip
              key={tag}
              role='checkbox'
              label={tag}
              icon={isSelected ? Check : undefined}
              isSelected={isSelected}
              onPress={() => (isSelected ? deselectTag(tag) : selectTag(tag))}
            />
          );
        })}
        <Chip
          label={t('placeForm.tags.create')}
          icon={Plus}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <NewTagSheet
        isOpen={isSheetOpen}
        onAdd={text => selectTag(resolveTag(text, [...options, ...knownTags]))}
        onClose={() => setIsSheetOpen(false)}
      />
    </FieldGroup>
  );
}
