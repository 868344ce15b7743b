import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { CountdownRing } from '../../../../components/CountdownRing';
import { RevealButton } from '../../../../components/RevealButton';
import { Text } from '../../../../components/Text';
import type { CodeReveal } from '../../../../hooks/useCodeReveal';

/** Reveals and hides the stored codes of the form. */
export function RevealBar({ reveal }: { reveal: CodeReveal }): ReactNode {
  const { t } = useTranslation();
  const { deadline } = reveal;

  return (
    <View className='flex-row flex-wrap items-center justify-between gap-2 rounded-card bg-tint px-3.5 py-2.5'>
      {deadline === null ? (
        <Text variant='control' color='black' className='grow basis-28'>
          {t('placeForm.codes.masked')}
        </Text>
      ) : (
        <CountdownRing deadline={deadline} />
      )}
      <RevealButton reveal={reveal} />
    </View>
  );
}
