import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';

import { IconTile } from '../../../components/IconTile';
import { OptionalContent } from '../../../components/OptionalContent';
import { Text } from '../../../components/Text';

interface PrivacyTopicProps {
  icon: LucideIcon;
  title: string;
  text: string;
}

export function PrivacyTopic({
  icon,
  title,
  text,
}: PrivacyTopicProps): ReactNode {
  return (
    <View accessible className='flex-row gap-3 p-3.5'>
      <OptionalContent>
        <IconTile icon={icon} tone='tint' />
      </OptionalContent>
      <View className='flex-1 gap-0.5'>
        <Text variant='rowTitle'>{title}</Text>
        <Text variant='caption' color='muted'>
          {text}
        </Text>
      </View>
    </View>
  );
}
