import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { LoadingState } from '../../../../components/LoadingState';
import { ScreenScrollView } from '../../../../components/ScreenScrollView';
import { searchContacts } from '../../../../core/places/searchContacts';
import { compareNames } from '../../../../core/places/sortPlaces';
import { useBottomPadding } from '../../../../hooks/useBottomPadding';
import { useServices } from '../../../../hooks/useServices';
import type { Contact } from '../../../../services/Contacts';
import { ContactRow } from './ContactRow';

interface ContactListProps {
  query: string;
  onSelect: (contact: Contact) => void;
}

function sortContacts(contacts: Contact[]): Contact[] {
  return [...contacts].sort((first, second) =>
    compareNames(first.name, second.name),
  );
}

export function ContactList({ query, onSelect }: ContactListProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const bottomPadding = useBottomPadding();
  const deferredQuery = useDeferredValue(query);
  const {
    data: contacts,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['contacts'],
    queryFn: () => services.contacts.listContacts().then(sortContacts),
  });
  const matches = useMemo(
    () => searchContacts(contacts ?? [], deferredQuery),
    [contacts, deferredQuery],
  );

  if (isError) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon={TriangleAlert}
          title={t('contacts.failed.title')}
          message={t('contacts.failed.message')}>
          <Button label={t('common.tryAgain')} onPress={refetch} />
        </EmptyState>
      </ScreenScrollView>
    );
  }
  if (contacts === undefined) {
    return <LoadingState message={t('contacts.loading')} />;
  }
  if (matches.length === 0) {
    const reason = contacts.length === 0 ? 'empty' : 'noResults';
    return (
      <ScreenScrollView>
        <EmptyState
          icon={SearchX}
          title={t(`contacts.${reason}.title`)}
          message={t(`contacts.${reason}.message`)}
        />
      </ScreenScrollView>
    );
  }
  return (
    <FlashList
      data={matches}
      keyExtractor={contact => contact.id}
      renderItem={({ item, index }) => (
        <ContactRow
          contact={item}
          isFirst={index === 0}
          isLast={index === matches.length - 1}
          onPress={() => onSelect(item)}
        />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode='on-drag'
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={bottomPadding}
    />
  );
}
