import type { ReactNode } from 'react';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { isEligible } from '../../core/reminders/eligibility';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSettingsLink } from '../../hooks/useAppSettingsLink';
import { useServices } from '../../hooks/useServices';
import { usePlaces } from '../../reducers/PlacesProvider';
import { useReminderDiagnosis } from './hooks/useReminderDiagnosis';

function LocationDeniedBanner(): ReactNode {
  const { t } = useTranslation();
  const openAppSettings = useAppSettingsLink();

  return (
    <Banner
      icon={MapPinOff}
      title={t('reminders.locationDenied.title')}
      message={t('reminders.locationDenied.message')}
      actions={[{ label: t('common.openSettings'), onPress: openAppSettings }]}
    />
  );
}

/** Warns when location is denied, or when a reminder is on but cannot fire. */
export function ReminderWarningBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useServices().clock.getTime();
  const places = usePlaces();
  const { data: diagnosis } = useReminderDiagnosis();
  if (diagnosis === undefined) {
    return null;
  }

  const { preconditions, problems } = diagnosis;
  if (problems[0] === 'location' && preconditions.location !== 'undetermined') {
    return <LocationDeniedBanner />;
  }
  if (problems.length === 0 || !places.some(place => isEligible(place, now))) {
    return null;
  }
  return (
    <Banner
      title={t('reminders.warning.title')}
      message={t(`reminders.problems.${problems[0]}`)}
      actions={[
        {
          label: t('reminders.warning.action'),
          onPress: () => navigation.navigate('ReminderCheck'),
        },
      ]}
    />
  );
}
