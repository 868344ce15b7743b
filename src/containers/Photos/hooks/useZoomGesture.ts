import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import {
  Gesture,
  type SimultaneousGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION_TIMING } from '../../../styles/motion';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomGesture {
  gesture: SimultaneousGesture;
  zoomStyle: AnimatedStyle<ViewStyle>;
  toggleZoom: () => void;
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** Limits an offset so that the scaled view still covers its frame. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Pinch or double-tap zooms. A drag pans when zoomed and swipes otherwise. */
export function useZoomGesture(
  onSwipe: (direction: number) => void,
): ZoomGesture {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const size = useSharedValue({ width: 0, height: 0 });

  function toggleZoom(): void {
    'worklet';
    const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
    scale.set(withTiming(targetScale, TRANSITION_TIMING));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const { width, height } = size.get();
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    })
    .onEnd(({ translationX }, isCompleted) => {
      const isSwipe = Math.abs(translationX) >= MIN_SWIPE_DISTANCE;
      if (isCompleted && isSwipe && scale.get() === 1) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });
  const doubleTap = Gesture.Tap().numberOfTaps(2).onEnd(toggleZoom);

  const zoomStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), size.get().width, scale.get()) },
      {
        translateY: clampOffset(offsetY.get(), size.get().height, scale.get()),
      },
      { scale: scale.get() },
    ],
  }));

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    zoomStyle,
    toggleZoom,
    handleLayout: event => size.set(event.nativeEvent.layout),
  };
}
