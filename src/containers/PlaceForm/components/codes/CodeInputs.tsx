import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { CodeField } from '../../../../components/CodeField';
import { CodeMask } from '../../../../components/CodeMask';
import { FieldGroup } from '../../../../components/FieldGroup';
import { TextField } from '../../../../components/TextField';
import type { CodeReveal } from '../../../../hooks/useCodeReveal';
import type { CodeFormValues } from '../../../../models/placeForm';
import { useTextField, type FocusRequest } from '../../hooks/useTextField';

export interface CodeInputsProps {
  code: CodeFormValues;
  index: number;
  /** Null for a code that is not stored yet, which is never masked. */
  reveal: CodeReveal | null;
}

export function CodeInputs({
  code,
  index,
  reveal,
}: CodeInputsProps): ReactNode {
  const { t } = useTranslation();
  const { setStatus } = useFormikContext();
  const labelField = useTextField(`codes.${index}.label`);
  const valuePath = `codes.${index}.value`;
  const valueField = useTextField(valuePath);
  const valueLabel = t('placeForm.codes.value');

  async function revealAndFocus(): Promise<void> {
    await reveal?.revealCodes();
    setStatus({ path: valuePath } satisfies FocusRequest);
  }

  const labelInput = (
    <TextField
      {...labelField}
      label={t('placeForm.codes.label')}
      placeholder={t('placeForm.codes.labelPlaceholder')}
      returnKeyType='next'
      submitBehavior='submit'
      onSubmitEditing={() => valueField.ref.current?.focus()}
      className='grow basis-32'
    />
  );

  if (reveal !== null && reveal.deadline === null) {
    return (
      <View className='flex-row flex-wrap gap-2'>
        {labelInput}
        <FieldGroup
          label={valueLabel}
          error={valueField.error}
          className='grow basis-32'>
          <Pressable
            role='button'
            aria-label={t('placeForm.codes.maskedValue')}
            onPress={revealAndFocus}
            className='min-h-13 justify-center rounded-tile bg-field px-3.5 active:opacity-60'>
            <CodeMask />
          </Pressable>
        </FieldGroup>
      </View>
    );
  }
  return (
    <CodeField
      {...valueField}
      label={valueLabel}
      value={code.value ?? reveal?.getRevealedValue(code.id) ?? ''}
      autoFocus={reveal === null && code.value === ''}
      leading={labelInput}
    />
  );
}
