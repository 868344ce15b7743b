import type { ReactNode } from 'react';
import { FieldArray, useFormikContext } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/Button';
import { createCodeValues } from '../../../../core/places/placeFormValues';
import { useStoredCodeReveal } from '../../../../hooks/useStoredCodeReveal';
import type { PlaceFormValues } from '../../../../models/placeForm';
import { CodeEditor } from './CodeEditor';
import { RevealBar } from './RevealBar';

export function CodesSection({
  minCodeCount,
}: {
  minCodeCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const { initialValues, values } = useFormikContext<PlaceFormValues>();
  const reveal = useStoredCodeReveal();
  const { codes } = values;
  const storedIds = initialValues.codes
    .filter(code => code.value === null)
    .map(code => code.id);

  return (
    <FieldArray name='codes'>
      {({ push, remove }) => (
        <>
          {codes.some(code => storedIds.includes(code.id)) && (
            <RevealBar reveal={reveal} />
          )}
          {codes.map((code, index) => (
            <CodeEditor
              key={code.id}
              code={code}
              index={index}
              reveal={storedIds.includes(code.id) ? reveal : null}
              onRemove={
                codes.length > minCodeCount ? () => remove(index) : undefined
              }
            />
          ))}
          <Button
            label={t(
              codes.length === 0
                ? 'placeForm.codes.addFirst'
                : 'placeForm.codes.add',
            )}
            icon={Plus}
            variant='secondary'
            size='medium'
            onPress={() => push(createCodeValues())}
          />
        </>
      )}
    </FieldArray>
  );
}
