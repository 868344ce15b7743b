import type { ReactNode } from 'react';
import { View } from 'react-native';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import {
  CardSegment,
  type CardSegmentProps,
} from '../../../../components/CardSegment';
import { ListRow } from '../../../../components/ListRow';
import type { Contact } from '../../../../services/Contacts';

interface ContactRowProps extends CardSegmentProps {
  contact: Contact;
  onPress: () => void;
}

export function ContactRow({
  contact: { name, addresses },
  onPress,
  ...segmentProps
}: ContactRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className='px-4'>
      <CardSegment {...segmentProps}>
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
      </CardSegment>
    </View>
  );
}
