import type { ReactNode } from 'react';
import { View } from 'react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  onBack: () => void;
  title?: string;
  backIcon?: 'back' | 'close';
  trailing?: ReactNode;
}

export function ScreenHeader({
  onBack,
  title,
  backIcon = 'back',
  trailing,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className='min-h-14 flex-row items-center gap-1 pl-1 pr-4'>
      <IconButton
        icon={backIcon === 'back' ? ArrowLeft : X}
        iconSize={24}
        label={t(`common.${backIcon}`)}
        variant='plain'
        onPress={onBack}
      />
      <View className='flex-1 py-1 pr-1'>
        {title ? (
          <Text
            role='heading'
            variant='title'
            numberOfLines={2}
            className='text-left'>
            {title}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}
