import type { ReactNode } from 'react';
import { Formik, useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/Button';
import { ScreenIntro } from '../../../../components/ScreenIntro';
import { Sheet, type SheetProps } from '../../../../components/Sheet';
import { TextField } from '../../../../components/TextField';
import { newTagSchema } from '../../../../models/placeForm';
import { useTextField } from '../../hooks/useTextField';

interface NewTagSheetProps extends SheetProps {
  /** `onClose` follows. */
  onAdd: (text: string) => void;
}

function NewTagForm(): ReactNode {
  const { t } = useTranslation();
  const { submitForm } = useFormikContext();
  const tagField = useTextField('tag');
  return (
    <>
      <ScreenIntro title={t('placeForm.tags.create')} />
      <TextField
        {...tagField}
        label={t('placeForm.tags.name')}
        autoFocus
        autoCapitalize='none'
        returnKeyType='done'
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('placeForm.tags.add')} onPress={submitForm} />
    </>
  );
}

export function NewTagSheet({
  isOpen,
  onAdd,
  onClose,
}: NewTagSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <Formik
        initialValues={{ tag: '' }}
        validationSchema={newTagSchema}
        onSubmit={({ tag }) => {
          onAdd(tag);
          onClose();
        }}>
        <NewTagForm />
      </Formik>
    </Sheet>
  );
}
