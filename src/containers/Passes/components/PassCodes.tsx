import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { CodeCard } from '../../../components/CodeCard';
import { CodeRow } from '../../../components/CodeRow';
import type { AvailablePass } from '../../../core/passes/fetchPass';
import { useCodeReveal } from '../../../hooks/useCodeReveal';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatter } from '../../../hooks/useFormatter';

/** The first code as a card and the others as rows, under one Reveal. */
export function PassCodes({ pass }: { pass: AvailablePass }): ReactNode {
  const { t } = useTranslation();
  const remainingMs = Date.parse(pass.expiresAt) - useCurrentTime();
  const duration = useFormatter().formatDuration(remainingMs);
  const reveal = useCodeReveal(codeId => pass.readCodeValue(Number(codeId)));
  const [cardCode, ...rowCodes] = pass.codeLabels.map((label, index) => ({
    codeId: String(index),
    title: label || t('codes.defaultLabel'),
  }));

  return (
    <>
      <CodeCard
        overline={t('passes.timeLeft', { duration })}
        reveal={reveal}
        {...cardCode}
      />
      {rowCodes.length > 0 && (
        <Card>
          {rowCodes.map(code => (
            <CodeRow key={code.codeId} reveal={reveal} {...code} />
          ))}
        </Card>
      )}
    </>
  );
}
