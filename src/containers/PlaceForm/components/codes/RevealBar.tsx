import type { ReactNode } from 'react';
import { View } from 'react-native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/Button';
import { CountdownRing } from '../../../../components/CountdownRing';
import { Text } from '../../../../components/Text';
import { useAuthenticationIcon } from '../../../../hooks/useAuthenticationIcon';
import type { CodeReveal } from '../../../../hooks/useCodeReveal';

/** Reveals and hides the stored codes of the form. */
export function RevealBar({ reveal }: { reveal: CodeReveal }): ReactNode {
  const { t } = useTranslation();
  const authenticationIcon = useAuthenticationIcon();
  const { deadline } = reveal;
  const isMasked = deadline === null;

  return (
    <View className='flex-row flex-wrap items-center justify-between gap-2 rounded-card bg-tint px-3.5 py-2.5'>
      {isMasked ? (
        <Text variant='control' color='black' className='max-w-full'>
          {t('placeForm.codes.masked')}
        </Text>
      ) : (
        <CountdownRing deadline={deadline} />
      )}
      <Button
        label={t(isMasked ? 'codes.reveal' : 'codes.hide')}
        icon={isMasked ? authenticationIcon : EyeOff}
        variant='primaryOnTint'
        size='medium'
        onPress={isMasked ? reveal.revealCodes : reveal.hideCodes}
      />
    </View>
  );
}
