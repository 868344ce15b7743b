import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import { TabList } from '../../../components/TabList';
import { Text } from '../../../components/Text';
import type { PlaceFormSection } from '../../../models/routes';
import { FORM_SECTIONS } from '../formSections';

interface SectionTabsProps {
  selectedSection: PlaceFormSection;
  onSelect: (section: PlaceFormSection) => void;
}

export function SectionTabs({
  selectedSection,
  onSelect,
}: SectionTabsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TabList className='mx-4 mb-3 flex-row flex-wrap rounded-sheet bg-field'>
      {FORM_SECTIONS.map(section => {
        const isSelected = section === selectedSection;
        return (
          <Pressable
            key={section}
            role='tab'
            aria-selected={isSelected}
            onPress={() => onSelect(section)}
            className='grow p-1 active:opacity-60'>
            <View
              className={clsx(
                'min-h-9 items-center justify-center rounded-full px-2',
                isSelected ? 'bg-foreground' : 'bg-field',
              )}>
              <Text
                variant='control'
                color={isSelected ? 'background' : 'foreground'}>
                {t(`placeForm.${section}.tab`)}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </TabList>
  );
}
