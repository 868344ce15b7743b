import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../../components/TextField';
import type { ContactSelection } from '../../hooks/useContactFill';
import { useTextField } from '../../hooks/useTextField';
import { CategoryGrid } from './CategoryGrid';
import { ContactNotice } from './ContactNotice';
import { FromContactButton } from './FromContactButton';

interface NameSectionProps {
  contactSelection: ContactSelection | null;
  onPickContact: () => void;
}

export function NameSection({
  contactSelection,
  onPickContact,
}: NameSectionProps): ReactNode {
  const { t } = useTranslation();
  const nameField = useTextField('name');
  return (
    <View className='gap-4'>
      <TextField
        {...nameField}
        label={t('placeForm.name.label')}
        autoFocus={nameField.value === ''}
        autoCapitalize='words'
        returnKeyType='done'
      />
      <FromContactButton onPermissionGranted={onPickContact} />
      {contactSelection && <ContactNotice selection={contactSelection} />}
      <CategoryGrid />
    </View>
  );
}
