import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import type { PlaceStatus } from '../../../core/reminders/listPlaceStatuses';
import { RELIABLE_RADIUS_M } from '../../../core/reminders/regions';
import { useFormatter } from '../../../hooks/useFormatter';

interface PlaceStatusHeadingProps {
  rows: PlaceStatus[];
  canMonitor: boolean;
}

/** Counts the watched places, with the hints that apply to them. */
export function PlaceStatusHeading({
  rows,
  canMonitor,
}: PlaceStatusHeadingProps): ReactNode {
  const { t } = useTranslation();
  const distance = useFormatter().formatDistance(RELIABLE_RADIUS_M);
  const registeredRows = rows.filter(({ status }) => status === 'registered');
  const hints = [
    !canMonitor && t('reminders.check.locationHint'),
    rows.some(({ status }) => status === 'distant') &&
      t('reminders.check.distantHint'),
    registeredRows.some(({ place }) => place.radiusM < RELIABLE_RADIUS_M) &&
      t('reminders.check.radiusHint', { distance }),
  ].filter(hint => hint !== false);

  return (
    <Section
      title={t('reminders.check.watchedCount', {
        watchedCount: registeredRows.length,
        count: rows.length,
      })}>
      {hints.map(hint => (
        <Text key={hint} variant='caption' color='muted' className='px-1'>
          {hint}
        </Text>
      ))}
    </Section>
  );
}
