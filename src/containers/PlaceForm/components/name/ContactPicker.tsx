import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '../../../../components/LoadingState';
import { Screen } from '../../../../components/Screen';
import { ScreenHeader } from '../../../../components/ScreenHeader';
import { SearchField } from '../../../../components/SearchField';
import { Text } from '../../../../components/Text';
import { useServices } from '../../../../hooks/useServices';
import type { Contact } from '../../../../services/Contacts';
import type { ContactSelection } from '../../hooks/useContactFill';
import { AddressSheet } from './AddressSheet';
import { ContactList } from './ContactList';

type AddressChoice = Omit<ContactSelection, 'pin'>;

interface ContactPickerProps {
  /** `onClose` follows. */
  onSelect: (selection: ContactSelection) => void;
  onClose: () => void;
}

export function ContactPicker({
  onSelect,
  onClose,
}: ContactPickerProps): ReactNode {
  const { t } = useTranslation();
  const { geocoder } = useServices();
  const [query, setQuery] = useState('');
  const [ambiguousContact, setAmbiguousContact] = useState<Contact | null>(
    null,
  );
  const geocoding = useMutation({
    mutationFn: async ({ address }: AddressChoice) =>
      address ? geocoder.geocodeAddress(address.text) : null,
  });

  function selectAddress(choice: AddressChoice): void {
    setAmbiguousContact(null);
    // This callback is skipped when the picker is closed during the lookup.
    geocoding.mutate(choice, {
      onSettled: pin => {
        onSelect({ ...choice, pin: pin ?? null });
        onClose();
      },
    });
  }

  function selectContact(contact: Contact): void {
    if (contact.addresses.length > 1) {
      setAmbiguousContact(contact);
    } else {
      selectAddress({ contact, address: contact.addresses[0] });
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('contacts.title')} onBack={onClose} />
      {geocoding.isPending ? (
        <LoadingState message={t('contacts.geocoding')} />
      ) : (
        <>
          <View className='gap-2 px-4 pb-3'>
            <SearchField
              label={t('contacts.search')}
              query={query}
              onChangeQuery={setQuery}
            />
            <Text variant='caption' color='muted' className='px-1'>
              {t('contacts.geocodingNotice')}
            </Text>
          </View>
          <ContactList query={query} onSelect={selectContact} />
        </>
      )}
      <AddressSheet
        contact={ambiguousContact}
        onSelect={(contact, address) => selectAddress({ contact, address })}
        onClose={() => setAmbiguousContact(null)}
      />
    </Screen>
  );
}
