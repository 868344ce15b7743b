import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { ScreenIntro } from '../../../components/ScreenIntro';
import type { GuestPassSummary } from '../../../core/passes/passSummaries';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatPassExpiry } from '../formatPassExpiry';

export function PassDetails({ pass }: { pass: GuestPassSummary }): ReactNode {
  const { t } = useTranslation();
  const expiry = formatPassExpiry(useFormatter(), Date.parse(pass.expiresAt));
  const content = [pass.placeName, t('codes.count', { count: pass.codeCount })]
    .filter(Boolean)
    .join(' · ');

  return (
    <>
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
    </>
  );
}
