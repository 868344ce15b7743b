import { useState, type ReactNode } from 'react';
import Contact from 'lucide-react-native/icons/contact';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/Button';
import { ConfirmationSheet } from '../../../../components/ConfirmationSheet';
import { showErrorToast } from '../../../../components/toast';
import { usePermission } from '../../../../hooks/usePermission';

/** Hidden once the contacts permission has been refused. */
export function FromContactButton({
  onPermissionGranted,
}: {
  onPermissionGranted: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { status, requestPermission } = usePermission('contacts');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function requestContacts(): Promise<void> {
    setIsSheetOpen(false);
    try {
      if ((await requestPermission()) === 'granted') {
        onPermissionGranted();
      }
    } catch {
      showErrorToast(t('contacts.failed.title'));
    }
  }

  if (status !== 'granted' && status !== 'undetermined') {
    return null;
  }
  return (
    <>
      <Button
        label={t('contacts.title')}
        icon={Contact}
        variant='secondary'
        size='medium'
        onPress={
          status === 'granted'
            ? onPermissionGranted
            : () => setIsSheetOpen(true)
        }
        className='self-start'
      />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        icon={Contact}
        title={t('contacts.permission.title')}
        message={t('contacts.permission.message')}
        confirmLabel={t('contacts.permission.confirm')}
        cancelLabel={t('common.notNow')}
        onConfirm={requestContacts}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
