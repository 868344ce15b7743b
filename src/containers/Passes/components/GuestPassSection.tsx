import { useState, type ReactNode } from 'react';

import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import type { GuestPassSummary } from '../../../core/passes/passSummaries';
import { PassDetailsSheet } from './PassDetailsSheet';
import { PassRow } from './PassRow';
import { RevocablePassRow } from './RevocablePassRow';
import { RevokePassSheet } from './RevokePassSheet';

interface GuestPassSectionProps {
  title: string;
  passes: GuestPassSummary[];
  formatDetail: (pass: GuestPassSummary) => string | undefined;
  hasRevokeButtons?: boolean;
  footer?: ReactNode;
}

interface OpenSheet {
  name: 'details' | 'revocation';
  passId: string;
}

/** Passes that this phone created. An active one opens a sheet of actions. */
export function GuestPassSection({
  title,
  passes,
  formatDetail,
  hasRevokeButtons = false,
  footer,
}: GuestPassSectionProps): ReactNode {
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const selectedPass = passes.find(pass => pass.id === sheet?.passId);

  function openRevocationSheet(passId: string): void {
    setSheet({ name: 'revocation', passId });
  }

  function renderRow(pass: GuestPassSummary): ReactNode {
    const content = { pass, detail: formatDetail(pass) };
    const onPress = (): void => setSheet({ name: 'details', passId: pass.id });
    if (pass.status !== 'active') {
      return <PassRow key={pass.id} {...content} />;
    }
    if (!hasRevokeButtons) {
      return <PassRow key={pass.id} {...content} onPress={onPress} />;
    }
    return (
      <RevocablePassRow
        key={pass.id}
        {...content}
        onPress={onPress}
        onRevoke={() => openRevocationSheet(pass.id)}
      />
    );
  }

  return (
    <>
      {passes.length > 0 && (
        <Section title={title}>
          <Card>{passes.map(renderRow)}</Card>
          {footer}
        </Section>
      )}
      <PassDetailsSheet
        pass={sheet?.name === 'details' ? selectedPass : undefined}
        onRevoke={openRevocationSheet}
        onClose={() => setSheet(null)}
      />
      <RevokePassSheet
        pass={sheet?.name === 'revocation' ? selectedPass : undefined}
        onClose={() => setSheet(null)}
      />
    </>
  );
}
