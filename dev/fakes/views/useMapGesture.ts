import { useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

const MAX_TAP_DISTANCE = 4;
const PIN_HIT_RADIUS = 40;

export interface Point {
  x: number;
  y: number;
}

interface Drag {
  target: 'pin' | 'map';
  startInView: Point;
  startInPage: Point;
  offset: Point;
}

interface MapGestureOptions {
  pinInView: Point | null;
  onPinDrop: (pointInView: Point) => void;
  onPan: (offset: Point) => void;
}

interface MapGesture {
  pinOffset: Point;
  mapOffset: Point;
  responderProps: ViewProps;
}

const NO_OFFSET: Point = { x: 0, y: 0 };

/** A drag from the pin moves it, a tap places it, and any other drag pans. */
export function useMapGesture({
  pinInView,
  onPinDrop,
  onPan,
}: MapGestureOptions): MapGesture {
  const [drag, setDrag] = useState<Drag | null>(null);

  function startDrag({ nativeEvent }: GestureResponderEvent): void {
    const { locationX: x, locationY: y, pageX, pageY } = nativeEvent;
    const isOnPin =
      pinInView !== null &&
      Math.hypot(x - pinInView.x, y - pinInView.y) < PIN_HIT_RADIUS;
    setDrag({
      target: isOnPin ? 'pin' : 'map',
      startInView: { x, y },
      startInPage: { x: pageX, y: pageY },
      offset: NO_OFFSET,
    });
  }

  function measureOffset(
    { startInPage }: Drag,
    { nativeEvent }: GestureResponderEvent,
  ): Point {
    return {
      x: nativeEvent.pageX - startInPage.x,
      y: nativeEvent.pageY - startInPage.y,
    };
  }

  function endDrag(event: GestureResponderEvent): void {
    if (drag === null) {
      return;
    }
    const offset = measureOffset(drag, event);
    setDrag(null);
    if (drag.target === 'pin' && pinInView !== null) {
      onPinDrop({ x: pinInView.x + offset.x, y: pinInView.y + offset.y });
    } else if (Math.hypot(offset.x, offset.y) <= MAX_TAP_DISTANCE) {
      onPinDrop(drag.startInView);
    } else {
      onPan(offset);
    }
  }

  return {
    pinOffset: drag?.target === 'pin' ? drag.offset : NO_OFFSET,
    mapOffset: drag?.target === 'map' ? drag.offset : NO_OFFSET,
    responderProps: {
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant: startDrag,
      onResponderMove: event =>
        drag && setDrag({ ...drag, offset: measureOffset(drag, event) }),
      onResponderRelease: endDrag,
      onResponderTerminate: () => setDrag(null),
    },
  };
}
