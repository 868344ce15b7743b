import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '../../../../components/categoryIcons';
import { FieldGroup } from '../../../../components/FieldGroup';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { CATEGORIES } from '../../../../models/place';
import { useFormValue } from '../../hooks/useFormValue';

/** Four tiles in a row, and fewer when large text widens them. */
const styles = StyleSheet.create({ tile: { minWidth: '25%' } });

export function CategoryGrid(): ReactNode {
  const { t } = useTranslation();
  const [selectedCategory, setCategory] = useFormValue('category');
  const label = t('placeForm.name.category');

  return (
    <FieldGroup label={label}>
      <View
        role='radiogroup'
        aria-label={label}
        className='-m-1 flex-row flex-wrap'>
        {CATEGORIES.map(category => {
          const isSelected = category === selectedCategory;
          const color = isSelected ? 'black' : 'foreground';
          return (
            <Pressable
              key={category}
              role='radio'
              aria-checked={isSelected}
              onPress={() => setCategory(category)}
              style={styles.tile}
              className='p-1 active:opacity-60'>
              <View
                className={clsx(
                  'min-h-20.5 items-center justify-center gap-2 rounded-tile p-2',
                  isSelected ? 'bg-tint' : 'bg-field',
                )}>
                <Icon icon={CATEGORY_ICONS[category]} size={24} color={color} />
                <Text variant='label' color={color}>
                  {t(`categories.${category}`)}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </FieldGroup>
  );
}
