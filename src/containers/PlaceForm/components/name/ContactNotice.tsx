import type { ReactNode } from 'react';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../../components/Banner';
import type { ContactSelection } from '../../hooks/useContactFill';
import { useFormValue } from '../../hooks/useFormValue';

/** Says whether the selected contact's address became the pin. */
export function ContactNotice({
  selection,
}: {
  selection: ContactSelection;
}): ReactNode {
  const { t } = useTranslation();
  const [pin] = useFormValue('pin');

  if (selection.pin === null) {
    return (
      <Banner
        icon={MapPinOff}
        title={t(
          selection.address
            ? 'contacts.result.notFound'
            : 'contacts.result.noAddress',
        )}
        message={t(
          pin ? 'contacts.result.checkPin' : 'contacts.result.dropPin',
        )}
      />
    );
  }
  if (selection.pin !== pin) {
    return null;
  }
  return (
    <Banner
      tone='success'
      icon={MapPinCheck}
      title={t('contacts.result.pinned')}
      message={selection.address?.text}
    />
  );
}
