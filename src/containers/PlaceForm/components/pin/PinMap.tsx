import type { ReactNode } from 'react';
import { View } from 'react-native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../../components/IconButton';
import { useServices } from '../../../../hooks/useServices';
import { useTheme } from '../../../../reducers/ThemeProvider';
import type { PinEditor } from '../../hooks/usePinEditor';
import { AccessibleMap } from './AccessibleMap';
import { PinStatus } from './PinStatus';

interface PinMapProps {
  editor: PinEditor;
  radiusM: number;
}

export function PinMap({ editor, radiusM }: PinMapProps): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useServices().views;
  const { colors, isDark } = useTheme();
  const { pin, search } = editor;
  /** Not part of the form until the user drags or accepts it. */
  const provisionalPin = search.status === 'idle' ? null : search.bestFix;

  return (
    <View className='min-h-60 grow overflow-hidden rounded-card bg-fill'>
      <AccessibleMap editor={editor}>
        <MapView
          center={editor.mapCenter}
          pin={pin ?? provisionalPin}
          radiusM={radiusM}
          userFix={search.bestFix}
          tintColor={colors.tint}
          isDark={isDark}
          onPinChange={editor.setPin}
        />
      </AccessibleMap>
      <View className='pointer-events-none items-start p-3'>
        <PinStatus hasPin={pin !== null} search={search} />
      </View>
      {editor.canLocate && (
        <IconButton
          icon={LocateFixed}
          label={t('placeForm.pin.locate')}
          onPress={search.startSearch}
          className='absolute bottom-3 right-3 border border-border'
        />
      )}
    </View>
  );
}
