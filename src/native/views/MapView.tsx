import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import Config from 'react-native-config';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { MapViewProps } from '../../services/NativeViews';
import { PlatformMap } from './PlatformMap';

/** Google Maps crashes when it mounts without an API key. */
export function MapView(props: MapViewProps): ReactNode {
  const { t } = useTranslation();

  if (Platform.OS === 'android' && !Config.GOOGLE_MAPS_API_KEY) {
    return (
      <View className='flex-1 items-center justify-center gap-2 bg-fill p-4'>
        <Icon icon={MapPinOff} size={24} color='muted' />
        <Text variant='caption' color='muted' className='text-center'>
          {t('device.mapUnavailable')}
        </Text>
      </View>
    );
  }
  // Google Maps reads the color scheme only when the map is created.
  return <PlatformMap key={props.isDark ? 'dark' : 'light'} {...props} />;
}
