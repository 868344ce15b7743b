import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { isExpired } from '../../../core/places/expiry';
import type { PlaceSummary } from '../../../models/placeSummary';
import type { PassForm } from '../hooks/usePassForm';
import { CodeSelector } from './CodeSelector';
import { ValiditySelector } from './ValiditySelector';

interface PassFieldsProps {
  place: PlaceSummary;
  form: PassForm;
  now: number;
}

export function PassFields({ place, form, now }: PassFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { values, errors, updateValues } = form;
  const selectedCodes = place.codes.filter(
    code => values.codeIds.includes(code.id) && !isExpired(code, now),
  );

  return (
    <>
      <CodeSelector
        place={place}
        now={now}
        codeIds={selectedCodes.map(code => code.id)}
        error={errors.codeIds?.toString()}
        onChange={codeIds => updateValues({ codeIds })}
      />
      <ValiditySelector
        validity={values.validity}
        selectedCodes={selectedCodes}
        now={now}
        onChange={validity => updateValues({ validity })}
      />
      <View className='gap-2'>
        <TextField
          label={t('passes.share.label')}
          placeholder={t('passes.share.labelPlaceholder')}
          fill='surface'
          labelVariant='overline'
          value={values.label}
          error={errors.label}
          enterKeyHint='done'
          onChangeText={label => updateValues({ label })}
        />
        <Text variant='caption' color='muted' className='px-1'>
          {t('passes.share.labelHint')}
        </Text>
      </View>
    </>
  );
}
