import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clsx } from 'clsx';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../../components/ListRow';
import type { Contact } from '../../../../services/Contacts';

interface ContactRowProps {
  contact: Contact;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
}

export function ContactRow({
  contact: { name, addresses },
  isFirst,
  isLast,
  onPress,
}: ContactRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      className={clsx(
        'mx-4 border-fill bg-surface',
        isFirst ? 'rounded-t-card' : 'border-t',
        isLast && 'rounded-b-card',
      )}>
      <ListRow
        icon={UserRound}
        title={name}
        subtitle={
          addresses.length === 1
            ? addresses[0].text
            : t('contacts.addressCount', { count: addresses.length })
        }
        onPress={onPress}
      />
    </View>
  );
}
