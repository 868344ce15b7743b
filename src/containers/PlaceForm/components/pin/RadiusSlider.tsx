import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Slider } from 'react-native-awesome-slider';
import { clamp, useSharedValue } from 'react-native-reanimated';

import { Text } from '../../../../components/Text';
import { MAX_RADIUS_M, MIN_RADIUS_M } from '../../../../constants/limits';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTheme } from '../../../../reducers/ThemeProvider';

const DRAG_STEP_M = 10;
const ACCESSIBILITY_STEP_M = 50;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const THUMB_SIZE = 28;
/** Leaves vertical drags to the scroll view. */
const ACTIVE_OFFSET_X: [number, number] = [-4, 4];

const styles = StyleSheet.create({
  slider: { minHeight: 44 },
  track: { borderRadius: 3 },
});

interface RadiusSliderProps {
  radiusM: number;
  onChange: (radiusM: number) => void;
}

function renderThumb(): ReactNode {
  return (
    <View className='h-7 w-7 rounded-full border border-border bg-white p-0.5'>
      <View className='flex-1 rounded-full bg-tint' />
    </View>
  );
}

export function RadiusSlider({
  radiusM,
  onChange,
}: RadiusSliderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const progress = useSharedValue(radiusM);
  const minimumValue = useSharedValue(MIN_RADIUS_M);
  const maximumValue = useSharedValue(MAX_RADIUS_M);
  const label = t('placeForm.pin.radius');
  const radiusText = formatter.formatDistance(radiusM);

  function handleDrag(value: number): void {
    const newRadiusM = Math.round(value / DRAG_STEP_M) * DRAG_STEP_M;
    if (newRadiusM !== radiusM) {
      onChange(newRadiusM);
    }
  }

  function stepRadius(direction: 1 | -1): void {
    const newRadiusM = clamp(
      radiusM + direction * ACCESSIBILITY_STEP_M,
      MIN_RADIUS_M,
      MAX_RADIUS_M,
    );
    progress.set(newRadiusM);
    onChange(newRadiusM);
  }

  return (
    <View
      accessible
      accessibilityRole='adjustable'
      aria-label={label}
      aria-valuemin={MIN_RADIUS_M}
      aria-valuemax={MAX_RADIUS_M}
      aria-valuenow={radiusM}
      aria-valuetext={radiusText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        stepRadius(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      className='pt-1'>
      <View className='flex-row flex-wrap justify-between gap-x-3'>
        <Text variant='rowTitle'>{label}</Text>
        <Text variant='rowTitle'>{radiusText}</Text>
      </View>
      <Slider
        progress={progress}
        minimumValue={minimumValue}
        maximumValue={maximumValue}
        sliderHeight={6}
        thumbWidth={THUMB_SIZE}
        activeOffsetX={ACTIVE_OFFSET_X}
        style={styles.slider}
        containerStyle={styles.track}
        theme={{
          minimumTrackTintColor: colors.tint,
          maximumTrackTintColor: colors.fill,
        }}
        renderThumb={renderThumb}
        renderBubble={() => null}
        onValueChange={handleDrag}
      />
      <View className='flex-row justify-between'>
        {[MIN_RADIUS_M, MAX_RADIUS_M].map(limitM => (
          <Text key={limitM} variant='caption' color='muted'>
            {formatter.formatDistance(limitM)}
          </Text>
        ))}
      </View>
    </View>
  );
}
