import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { CodeField } from '../../../components/CodeField';
import { ScreenIntro } from '../../../components/ScreenIntro';
import { TextField } from '../../../components/TextField';
import {
  importEntrySchema,
  type ImportEntry,
} from '../../../models/importEntry';

export interface EntryFormProps {
  entry: ImportEntry;
  /** The ambiguous line that the entry comes from. */
  sourceText?: string;
  onSubmit: (entry: ImportEntry) => void;
}

export function EntryForm({
  entry,
  sourceText,
  onSubmit,
}: EntryFormProps): ReactNode {
  const { t } = useTranslation();
  const labelRef = useRef<TextInput>(null);
  const valueRef = useRef<TextInput>(null);
  const form = useFormik({
    initialValues: entry,
    validationSchema: importEntrySchema,
    onSubmit: async values => onSubmit(importEntrySchema.cast(values)),
  });
  const errors = form.submitCount > 0 ? form.errors : {};

  return (
    <>
      <ScreenIntro
        title={t('importing.editor.title')}
        message={
          sourceText && t('importing.review.quote', { text: sourceText })
        }
      />
      <TextField
        label={t('importing.editor.placeName')}
        value={form.values.placeName}
        error={errors.placeName}
        autoCapitalize='words'
        returnKeyType='next'
        submitBehavior='submit'
        onChangeText={form.handleChange('placeName')}
        onSubmitEditing={() => labelRef.current?.focus()}
      />
      <CodeField
        ref={valueRef}
        label={t('importing.editor.value')}
        value={form.values.value}
        error={errors.value}
        returnKeyType='done'
        onChangeText={form.handleChange('value')}
        onSubmitEditing={form.submitForm}
        leading={
          <TextField
            ref={labelRef}
            label={t('importing.editor.label')}
            value={form.values.label}
            error={errors.label}
            className='grow basis-32'
            returnKeyType='next'
            submitBehavior='submit'
            onChangeText={form.handleChange('label')}
            onSubmitEditing={() => valueRef.current?.focus()}
          />
        }
      />
      <Button label={t('common.done')} onPress={form.submitForm} />
    </>
  );
}
