import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { CodeMask } from '../../../components/CodeMask';
import { FieldError } from '../../../components/FieldError';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { isExpired } from '../../../core/places/expiry';
import { useFormatter } from '../../../hooks/useFormatter';
import type { CodeSummary } from '../../../models/code';
import type { PlaceSummary } from '../../../models/placeSummary';

interface CodeSelectorProps {
  place: PlaceSummary;
  now: number;
  codeIds: string[];
  error: string | undefined;
  onChange: (codeIds: string[]) => void;
}

/** Lists a place's codes. An expired code cannot be selected. */
export function CodeSelector({
  place,
  now,
  codeIds,
  error,
  onChange,
}: CodeSelectorProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function renderRow(code: CodeSummary): ReactNode {
    const { id, label, expiresAt } = code;
    const title = label || t('codes.defaultLabel');
    if (isExpired(code, now)) {
      const badge = { label: t('codes.expired'), tone: 'danger' } as const;
      return <ListRow key={id} title={title} badge={badge} />;
    }
    const duration =
      expiresAt && formatter.formatDuration(Date.parse(expiresAt) - now);
    const otherIds = codeIds.filter(codeId => codeId !== id);
    return (
      <CheckboxRow
        key={id}
        title={title}
        subtitle={duration ? t('codes.expiresIn', { duration }) : undefined}
        trailing={<CodeMask />}
        isChecked={codeIds.includes(id)}
        onChange={isChecked =>
          onChange(isChecked ? [...otherIds, id] : otherIds)
        }
      />
    );
  }

  return (
    <Section title={t('passes.share.codes', { name: place.name })}>
      <Card>{place.codes.map(renderRow)}</Card>
      <FieldError message={error} />
    </Section>
  );
}
