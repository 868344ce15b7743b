import { useEffect, useState, type ReactNode } from 'react';
import BellRing from 'lucide-react-native/icons/bell-ring';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import {
  listRequestablePermissions,
  type ReminderPermission,
} from '../../core/reminders/preconditions';
import { useProblemAction } from './hooks/useProblemAction';
import { useReminderDiagnosis } from './hooks/useReminderDiagnosis';

const PERMISSION_ICONS = {
  notifications: BellRing,
  location: MapPin,
  backgroundLocation: Navigation,
};

interface ReminderPermissionSheetProps {
  isRequested: boolean;
  /** Called on dismissal, and once there is nothing left to request. */
  onClose: () => void;
}

/** Explains and then requests each permission that reminders still lack. */
export function ReminderPermissionSheet({
  isRequested,
  onClose,
}: ReminderPermissionSheetProps): ReactNode {
  const { t } = useTranslation();
  const selectAction = useProblemAction();
  const preconditions = useReminderDiagnosis().data?.preconditions;
  const [answeredNames, setAnsweredNames] = useState<ReminderPermission[]>([]);
  const [isPrompting, setIsPrompting] = useState(false);

  const remainingNames = preconditions
    ? listRequestablePermissions(preconditions).filter(
        name => !answeredNames.includes(name),
      )
    : [];
  const isComplete = preconditions !== undefined && remainingNames.length === 0;
  const [currentName = 'notifications'] = remainingNames;

  if (!isRequested && answeredNames.length > 0) {
    setAnsweredNames([]);
  }
  useEffect(() => {
    if (isRequested && isComplete) {
      onClose();
    }
  }, [isComplete, isRequested, onClose]);

  async function requestCurrentPermission(): Promise<void> {
    if (preconditions !== undefined) {
      setIsPrompting(true);
      await selectAction(currentName, preconditions).onPress();
      setAnsweredNames(names => [...names, currentName]);
      setIsPrompting(false);
    }
  }

  return (
    <ConfirmationSheet
      isOpen={isRequested && remainingNames.length > 0}
      onClose={onClose}
      icon={PERMISSION_ICONS[currentName]}
      title={t(`reminders.permissions.${currentName}.title`)}
      message={t(`reminders.permissions.${currentName}.reason`)}
      confirmLabel={t('reminders.permissions.continue')}
      cancelLabel={t('common.notNow')}
      isLoading={isPrompting}
      onConfirm={requestCurrentPermission}
    />
  );
}
