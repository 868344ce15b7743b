import type { ReactNode } from 'react';
import Share from 'lucide-react-native/icons/share';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { ScreenIntro } from '../../../components/ScreenIntro';
import { Sheet } from '../../../components/Sheet';
import type { GuestPassSummary } from '../../../core/passes/passSummaries';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatPassExpiry } from '../formatPassExpiry';
import { usePassSharing } from '../hooks/usePassSharing';

interface PassDetailsProps {
  pass: GuestPassSummary;
  onRevoke: (passId: string) => void;
}

interface PassDetailsSheetProps extends Omit<PassDetailsProps, 'pass'> {
  /** The sheet is open while this is an active pass. */
  pass: GuestPassSummary | undefined;
  onClose: () => void;
}

function PassDetails({ pass, onRevoke }: PassDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { resharePass } = usePassSharing();
  const expiry = formatPassExpiry(useFormatter(), Date.parse(pass.expiresAt));
  const content = [pass.placeName, t('codes.count', { count: pass.codeCount })]
    .filter(Boolean)
    .join(' · ');

  return (
    <>
      <IconTile icon={Ticket} tone='tint' />
      <ScreenIntro
        title={pass.label}
        message={`${content}\n${t('passes.validUntil', { expiry })}`}
      />
      {pass.hasOldCode && (
        <Banner
          title={t('passes.oldCode.title')}
          message={t('passes.oldCode.message')}
        />
      )}
      <Button
        label={t('passes.shareAgain')}
        icon={Share}
        variant={pass.hasOldCode ? 'secondary' : 'primary'}
        onPress={() => resharePass(pass.id)}
      />
      <Button
        label={t('passes.revocation.action')}
        variant='dangerSoft'
        onPress={() => onRevoke(pass.id)}
      />
    </>
  );
}

export function PassDetailsSheet({
  pass,
  onRevoke,
  onClose,
}: PassDetailsSheetProps): ReactNode {
  return (
    <Sheet isOpen={pass?.status === 'active'} onClose={onClose}>
      {pass && <PassDetails pass={pass} onRevoke={onRevoke} />}
    </Sheet>
  );
}
