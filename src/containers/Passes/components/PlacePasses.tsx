import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../components/Text';
import { hasEnded } from '../../../core/passes/passStatus';
import { usePassLists } from '../hooks/usePassLists';
import { GuestPassSection } from './GuestPassSection';

/** The passes of one place whose links still work. */
export function PlacePasses({ placeId }: { placeId: string }): ReactNode {
  const { t } = useTranslation();
  const passes = usePassLists().guestPasses.filter(
    pass => pass.placeId === placeId && !hasEnded(pass),
  );

  return (
    <GuestPassSection
      title={t('passes.share.activePasses')}
      passes={passes}
      formatDetail={pass => t('codes.count', { count: pass.codeCount })}
      hasRevokeButtons
      footer={
        passes.some(pass => pass.status === 'active') && (
          <Text variant='caption' color='muted' className='px-1'>
            {t('passes.share.shareAgainHint')}
          </Text>
        )
      }
    />
  );
}
