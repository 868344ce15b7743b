import type { ReactNode } from 'react';
import { View } from 'react-native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/Button';
import { useFormValue } from '../../hooks/useFormValue';
import { usePinEditor } from '../../hooks/usePinEditor';
import { LocationBanner } from './LocationBanner';
import { PinMap } from './PinMap';
import { RadiusSlider } from './RadiusSlider';

export function PinSection({
  isAutoLocateEnabled,
}: {
  isAutoLocateEnabled: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const editor = usePinEditor(isAutoLocateEnabled);
  const [radiusM, setRadiusM] = useFormValue('radiusM');

  return (
    <>
      <LocationBanner editor={editor} />
      <PinMap editor={editor} radiusM={radiusM} />
      <RadiusSlider
        radiusM={radiusM}
        onChange={newRadiusM => {
          setRadiusM(newRadiusM);
          editor.centerMapOnPin();
        }}
      />
      {/* The reserved height keeps a first pin from resizing the map. */}
      <View className='min-h-11.5 items-center'>
        {editor.pin && (
          <Button
            label={t('placeForm.pin.remove')}
            icon={MapPinOff}
            variant='plain'
            size='medium'
            onPress={() => editor.setPin(null)}
          />
        )}
      </View>
    </>
  );
}
