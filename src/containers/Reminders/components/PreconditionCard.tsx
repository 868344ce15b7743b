import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import type { Preconditions } from '../../../core/reminders/preconditions';
import { useServices } from '../../../hooks/useServices';
import { useProblemAction } from '../hooks/useProblemAction';
import {
  buildLocationRow,
  buildNotificationsRow,
  buildPrecisionRow,
} from '../preconditionRows';

/** One row per precondition. Pressing an unmet one starts its fix. */
export function PreconditionCard({
  preconditions,
}: {
  preconditions: Preconditions;
}): ReactNode {
  const { t } = useTranslation();
  const { platform } = useServices().config;
  const selectAction = useProblemAction();
  // The system offers the precision setting only once location is allowed.
  const hasPrecisionRow = preconditions.location === 'granted';
  const rows = [
    buildLocationRow(preconditions, t),
    ...(hasPrecisionRow ? [buildPrecisionRow(preconditions, t)] : []),
    buildNotificationsRow(preconditions, t),
  ];

  return (
    <>
      <Card>
        {rows.map(({ content, problem }) => (
          <ListRow
            key={content.title}
            {...content}
            onPress={
              problem ? selectAction(problem, preconditions).onPress : undefined
            }
          />
        ))}
      </Card>
      {platform === 'ios' && (
        <Text variant='caption' color='muted' className='px-1'>
          {t('reminders.check.iosLockScreenNote')}
        </Text>
      )}
    </>
  );
}
