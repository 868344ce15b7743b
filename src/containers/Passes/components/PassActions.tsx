import type { ReactNode } from 'react';
import { View } from 'react-native';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import type { PassSummary } from '../../../core/passes/passSummaries';
import { usePassSharing } from '../hooks/usePassSharing';

interface PassActionsProps {
  pass: PassSummary;
  onRevoke: () => void;
}

export function PassActions({ pass, onRevoke }: PassActionsProps): ReactNode {
  const { t } = useTranslation();
  const { resharePass } = usePassSharing();
  const { label } = pass;

  return (
    <View className='flex-row flex-wrap gap-2'>
      <Button
        label={t('passes.shareAgain')}
        accessibilityLabel={t('passes.shareAgainNamed', { label })}
        icon={Share}
        variant='secondary'
        size='medium'
        className='max-w-full grow'
        onPress={() => resharePass(pass.id)}
      />
      <Button
        label={t('passes.revocation.action')}
        accessibilityLabel={t('passes.revocation.actionNamed', { label })}
        variant='dangerSoft'
        size='medium'
        className='max-w-full grow'
        onPress={onRevoke}
      />
    </View>
  );
}
