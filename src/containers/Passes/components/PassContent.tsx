import type { ReactNode } from 'react';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { ScreenIntro } from '../../../components/ScreenIntro';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import type { AvailablePass } from '../../../core/passes/fetchPass';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatPassExpiry } from '../formatPassExpiry';
import { PassCodes } from './PassCodes';
import { RemovePassButton } from './RemovePassButton';

export function PassContent({ pass }: { pass: AvailablePass }): ReactNode {
  const { t } = useTranslation();
  const { label, expiresAt, receivedPassId } = pass;
  const expiry = formatPassExpiry(useFormatter(), Date.parse(expiresAt));

  return (
    <ScreenScrollView>
      <ScreenIntro title={label} message={t('passes.validUntil', { expiry })} />
      <PassCodes pass={pass} />
      <Card>
        <ListRow
          icon={ShieldCheck}
          title={t('passes.viewer.encrypted')}
          subtitle={t('passes.viewer.encryptedDetail')}
        />
        {receivedPassId !== undefined && (
          <ListRow
            icon={Ticket}
            title={t('passes.viewer.kept')}
            subtitle={t('passes.viewer.keptDetail')}
          />
        )}
      </Card>
      {receivedPassId !== undefined && (
        <RemovePassButton receivedPassId={receivedPassId} label={label} />
      )}
    </ScreenScrollView>
  );
}
