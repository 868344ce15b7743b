import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { FormikProvider, useFormik } from 'formik';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { CodeField } from '../../../components/CodeField';
import { FieldError } from '../../../components/FieldError';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { quickAddSchema, type QuickAddValues } from '../../../models/placeForm';
import { useTextField } from '../hooks/useTextField';
import { QuickAddPinHint } from './QuickAddPinHint';

interface QuickAddFormProps {
  initialValues: QuickAddValues;
  saveError: string | undefined;
  onChange: (values: QuickAddValues) => void;
  onSubmit: (values: QuickAddValues) => Promise<void>;
  onClose: () => void;
}

function QuickAddFields({ onSubmit }: { onSubmit: () => void }): ReactNode {
  const { t } = useTranslation();
  const nameField = useTextField('name');
  const codeField = useTextField('codeValue');
  return (
    <>
      <TextField
        {...nameField}
        label={t('placeForm.name.label')}
        autoFocus
        autoCapitalize='words'
        returnKeyType='next'
        submitBehavior='submit'
        onSubmitEditing={() => codeField.ref.current?.focus()}
      />
      <CodeField
        {...codeField}
        label={t('placeForm.codes.value')}
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}

export function QuickAddForm({
  initialValues,
  saveError,
  onChange,
  onSubmit,
  onClose,
}: QuickAddFormProps): ReactNode {
  const { t } = useTranslation();
  const formik = useFormik({
    initialValues,
    validationSchema: quickAddSchema,
    onSubmit,
  });

  useEffect(() => onChange(formik.values), [formik.values, onChange]);

  return (
    <FormikProvider value={formik}>
      <View className='flex-row items-center justify-between gap-3'>
        <Text role='heading' variant='heading' className='shrink'>
          {t('places.quickAdd')}
        </Text>
        <IconButton
          icon={X}
          label={t('common.close')}
          variant='secondary'
          onPress={onClose}
        />
      </View>
      <QuickAddFields onSubmit={formik.submitForm} />
      <QuickAddPinHint />
      <FieldError message={saveError} />
      <Button label={t('common.save')} onPress={formik.submitForm} />
    </FormikProvider>
  );
}
