import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { PurchaseNotice } from '../hooks/usePurchase';

const NOTICE_TONES = {
  unavailable: 'warning',
  pending: 'tint',
  cancelled: 'neutral',
  failed: 'danger',
  nothingToRestore: 'neutral',
} as const;

/** Shows and announces why a purchase or a restore left Plus off. */
export function PurchaseBanner({
  notice,
}: {
  notice: PurchaseNotice;
}): ReactNode {
  const { t } = useTranslation();
  const title = t(`upgrade.notices.${notice}.title`);
  const tone = NOTICE_TONES[notice];

  // `Banner` announces the danger tone itself.
  useAnnouncement(tone === 'danger' ? undefined : title);

  return (
    <Banner
      tone={tone}
      title={title}
      message={t(`upgrade.notices.${notice}.message`)}
    />
  );
}
