import type { ReactNode } from 'react';
import Bell from 'lucide-react-native/icons/bell';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useReminderDiagnosis } from './hooks/useReminderDiagnosis';
import { buildLocationRow, buildNotificationsRow } from './preconditionRows';

/** The permission statuses in Settings. Each row opens the reminder check. */
export function ReminderSettingsCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const preconditions = useReminderDiagnosis().data?.preconditions;
  const rows = preconditions
    ? [
        buildLocationRow(preconditions, t).content,
        buildNotificationsRow(preconditions, t).content,
      ]
    : [
        { icon: MapPin, title: t('reminders.rows.location') },
        { icon: Bell, title: t('reminders.rows.notifications') },
      ];

  return (
    <Card>
      {rows.map(row => (
        <ListRow
          key={row.title}
          {...row}
          onPress={() => navigation.navigate('ReminderCheck')}
        />
      ))}
    </Card>
  );
}
