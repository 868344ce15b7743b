import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { ENDED_PASS_RETENTION_MS } from '../../../core/passes/localPasses';
import { hasEnded } from '../../../core/passes/passStatus';
import type { PassSummary } from '../../../core/passes/passSummaries';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatter } from '../../../hooks/useFormatter';
import type { PassLists } from '../hooks/usePassLists';
import { GuestPassSection } from './GuestPassSection';
import { PassRow } from './PassRow';

export function PassSections({
  guestPasses,
  receivedPasses,
}: PassLists): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const duration = useFormatter().formatDuration(ENDED_PASS_RETENTION_MS);

  // An unavailable pass can be reopened, since a refusal can be temporary.
  function renderReceivedRow(pass: PassSummary): ReactNode {
    const openViewer = (): void =>
      navigation.navigate('PassViewer', { receivedPassId: pass.id });
    const onPress = pass.status === 'expired' ? undefined : openViewer;
    return <PassRow key={pass.id} pass={pass} onPress={onPress} />;
  }

  const receivedRows = receivedPasses
    .filter(pass => !hasEnded(pass))
    .map(renderReceivedRow);
  const endedRows = [
    ...receivedPasses.filter(hasEnded).map(renderReceivedRow),
    ...guestPasses
      .filter(hasEnded)
      .map(pass => (
        <PassRow key={pass.id} pass={pass} detail={pass.placeName} />
      )),
  ];

  return (
    <>
      {receivedRows.length > 0 && (
        <Section title={t('passes.sections.received')}>
          <Card>{receivedRows}</Card>
        </Section>
      )}
      <GuestPassSection
        title={t('passes.sections.shared')}
        passes={guestPasses.filter(pass => !hasEnded(pass))}
        formatDetail={pass => pass.placeName}
      />
      {endedRows.length > 0 && (
        <Section title={t('passes.sections.ended')}>
          <Card>{endedRows}</Card>
          <Text variant='caption' color='muted' className='px-1'>
            {t('passes.retention', { duration })}
          </Text>
        </Section>
      )}
    </>
  );
}
