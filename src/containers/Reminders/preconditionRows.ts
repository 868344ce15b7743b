import type { TFunction } from 'i18next';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';

import type { BadgeProps } from '../../components/Badge';
import type { RowContentProps } from '../../components/RowContent';
import {
  findLocationProblem,
  type Preconditions,
  type ReminderProblem,
} from '../../core/reminders/preconditions';

interface PreconditionRow {
  content: RowContentProps;
  problem: ReminderProblem | null;
}

function buildSwitchBadge(isOn: boolean, t: TFunction): BadgeProps {
  return isOn
    ? { label: t('reminders.rows.on'), tone: 'success' }
    : { label: t('reminders.rows.off'), tone: 'warning' };
}

export function buildLocationRow(
  preconditions: Preconditions,
  t: TFunction,
): PreconditionRow {
  const problem = findLocationProblem(preconditions);
  return {
    problem,
    content: {
      icon: MapPin,
      title: t('reminders.rows.location'),
      badge: {
        label: t(`reminders.rows.locationStatus.${problem ?? 'granted'}`),
        tone: problem === null ? 'success' : 'warning',
      },
    },
  };
}

export function buildPrecisionRow(
  { isLocationPrecise }: Preconditions,
  t: TFunction,
): PreconditionRow {
  return {
    problem: isLocationPrecise ? null : 'preciseLocation',
    content: {
      icon: LocateFixed,
      title: t('reminders.rows.preciseLocation'),
      badge: buildSwitchBadge(isLocationPrecise, t),
    },
  };
}

export function buildNotificationsRow(
  { notifications }: Preconditions,
  t: TFunction,
): PreconditionRow {
  const isGranted = notifications === 'granted';
  return {
    problem: isGranted ? null : 'notifications',
    content: {
      icon: isGranted ? Bell : BellOff,
      title: t('reminders.rows.notifications'),
      subtitle: isGranted ? undefined : t('reminders.rows.notificationsOff'),
      badge: buildSwitchBadge(isGranted, t),
    },
  };
}
