import type { ReactNode } from 'react';
import Ticket from 'lucide-react-native/icons/ticket';
import TicketX from 'lucide-react-native/icons/ticket-x';
import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import type { RowContentProps } from '../../../components/RowContent';
import { hasEnded } from '../../../core/passes/passStatus';
import type { PassSummary } from '../../../core/passes/passSummaries';
import { useFormatter } from '../../../hooks/useFormatter';
import { useServices } from '../../../hooks/useServices';
import { useIsConnected } from '../hooks/useIsConnected';

export interface PassRowProps extends Pick<RowContentProps, 'trailing'> {
  pass: PassSummary & { hasOldCode?: boolean };
  /** Precedes the remaining time in the subtitle. */
  detail?: string;
  onPress?: () => void;
}

export function PassRow({
  pass,
  detail,
  ...rowProps
}: PassRowProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const formatter = useFormatter();
  const isConnected = useIsConnected();
  const { status } = pass;

  function buildSubtitle(): string | undefined {
    if (status === 'revoking') {
      return t(
        isConnected ? 'passes.revokingOnline' : 'passes.revokingOffline',
      );
    }
    if (status !== 'active') {
      return detail;
    }
    const remainingMs = Date.parse(pass.expiresAt) - clock.getTime();
    const duration = formatter.formatDuration(remainingMs);
    return [detail, t('passes.timeLeft', { duration })]
      .filter(Boolean)
      .join(' · ');
  }

  function buildBadge(): BadgeProps | undefined {
    if (status !== 'active') {
      const tone = status === 'revoking' ? 'warning' : 'neutral';
      return { label: t(`passes.status.${status}`), tone };
    }
    return pass.hasOldCode
      ? { label: t('passes.status.oldCode'), tone: 'warning' }
      : undefined;
  }

  return (
    <ListRow
      icon={hasEnded(pass) ? TicketX : Ticket}
      tone={status === 'active' ? 'tint' : 'neutral'}
      title={pass.label}
      subtitle={buildSubtitle()}
      badge={buildBadge()}
      {...rowProps}
    />
  );
}
