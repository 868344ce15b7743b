import type { ReactNode } from 'react';
import { View } from 'react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../../components/ListRow';
import { ScreenIntro } from '../../../../components/ScreenIntro';
import { Sheet } from '../../../../components/Sheet';
import type { Contact, ContactAddress } from '../../../../services/Contacts';

interface AddressSheetProps {
  /** Null closes the sheet. */
  contact: Contact | null;
  onSelect: (contact: Contact, address: ContactAddress) => void;
  onClose: () => void;
}

export function AddressSheet({
  contact,
  onSelect,
  onClose,
}: AddressSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={contact !== null} onClose={onClose}>
      <ScreenIntro
        title={t('contacts.chooseAddress')}
        message={contact?.name}
      />
      {contact?.addresses.map((address, index) => (
        <View key={index} className='rounded-card bg-field'>
          <ListRow
            icon={MapPin}
            tone='tint'
            title={address.text}
            subtitle={address.label}
            onPress={() => onSelect(contact, address)}
          />
        </View>
      ))}
    </Sheet>
  );
}
