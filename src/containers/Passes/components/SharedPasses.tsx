import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import type { GuestPassSummary } from '../../../core/passes/passSummaries';
import { PassActions } from './PassActions';
import { PassDetails } from './PassDetails';
import { PassRow } from './PassRow';
import { RevokePassSheet } from './RevokePassSheet';

interface OpenSheet {
  name: 'details' | 'revocation';
  passId: string;
}

/** "Shared by you". An active pass opens a sheet with its actions. */
export function SharedPasses({
  passes,
}: {
  passes: GuestPassSummary[];
}): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const selectedPass = passes.find(pass => pass.id === sheet?.passId);

  return (
    <>
      {passes.length > 0 && (
        <Section title={t('passes.sections.shared')}>
          <Card>
            {passes.map(pass => (
              <PassRow
                key={pass.id}
                pass={pass}
                detail={pass.placeName}
                onPress={
                  pass.status === 'active'
                    ? () => setSheet({ name: 'details', passId: pass.id })
                    : undefined
                }
              />
            ))}
          </Card>
        </Section>
      )}
      <Sheet
        isOpen={sheet?.name === 'details' && selectedPass?.status === 'active'}
        onClose={() => setSheet(null)}>
        {selectedPass && (
          <>
            <PassDetails pass={selectedPass} />
            <PassActions
              pass={selectedPass}
              onRevoke={() =>
                setSheet({ name: 'revocation', passId: selectedPass.id })
              }
            />
          </>
        )}
      </Sheet>
      <RevokePassSheet
        pass={sheet?.name === 'revocation' ? selectedPass : undefined}
        onClose={() => setSheet(null)}
      />
    </>
  );
}
