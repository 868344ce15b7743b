import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../../components/TextField';
import { PhotoField } from '../../../Photos/PhotoField';
import { useFormValue } from '../../hooks/useFormValue';
import { useTextField } from '../../hooks/useTextField';
import { ReminderCard } from './ReminderCard';
import { TagField } from './TagField';

export function DetailsSection(): ReactNode {
  const { t } = useTranslation();
  const notesField = useTextField('notes');
  const [photos, setPhotos] = useFormValue('photos');
  return (
    <View className='gap-4'>
      <ReminderCard />
      <TagField />
      <TextField
        {...notesField}
        label={t('placeForm.details.notes')}
        placeholder={t('placeForm.details.notesPlaceholder')}
        multiline
      />
      <PhotoField photos={photos} onChange={setPhotos} />
    </View>
  );
}
