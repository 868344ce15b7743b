import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';

import { LOGO_PATH } from '../../../src/constants/logo';
import type { Coordinates } from '../../../src/models/coordinates';
import type { MapViewProps } from '../../../src/services/NativeViews';
import { FIXED_COLORS } from '../../../src/styles/palette';
import { DEFAULT_POSITION } from '../FakeLocation';
import { measureOffset, offsetCoordinates } from '../offsetCoordinates';
import { StreetLayer } from './StreetLayer';
import { useMapGesture, type Point } from './useMapGesture';

/** The size until the first layout, and under Jest, which performs none. */
export const INITIAL_MAP_SIZE = { width: 400, height: 400 };

const USER_POSITION_COLOR = '#2F7CF6';

export function FakeMapView(props: MapViewProps): ReactNode {
  const { center, pin, savedPin, userFix, radiusM, tintColor, isDark } = props;
  const [{ width, height }, setSize] = useState(INITIAL_MAP_SIZE);
  const { lat, lng } = center ?? DEFAULT_POSITION;
  const [camera, setCamera] = useState({ lat, lng });
  useEffect(() => setCamera({ lat, lng }), [lat, lng]);

  const radiiInView = props.onPinChange ? 4 : 2.6;
  const pixelsPerMeter = Math.min(width, height) / (radiusM * radiiInView);

  function projectCoordinates(coordinates: Coordinates): Point {
    const { eastM, northM } = measureOffset(camera, coordinates);
    return {
      x: width / 2 + eastM * pixelsPerMeter,
      y: height / 2 - northM * pixelsPerMeter,
    };
  }

  function unprojectPoint({ x, y }: Point): Coordinates {
    return offsetCoordinates(camera, {
      eastM: (x - width / 2) / pixelsPerMeter,
      northM: (height / 2 - y) / pixelsPerMeter,
    });
  }

  const pinPoint = pin && projectCoordinates(pin);
  const savedPoint = savedPin && projectCoordinates(savedPin);
  const userPoint = userFix && projectCoordinates(userFix);
  const { pinOffset, mapOffset, responderProps } = useMapGesture({
    pinInView: pinPoint,
    onPinDrop: point => props.onPinChange?.(unprojectPoint(point)),
    onPan: ({ x, y }) =>
      setCamera(unprojectPoint({ x: width / 2 - x, y: height / 2 - y })),
  });
  const { eastM, northM } = measureOffset(DEFAULT_POSITION, camera);
  const markerColor = isDark ? tintColor : FIXED_COLORS.black;

  return (
    <View
      testID='map'
      className='flex-1 overflow-hidden'
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0) {
          setSize(layout);
        }
      }}
      {...(props.onPinChange && responderProps)}>
      <View className='pointer-events-none absolute inset-0'>
        <Svg width={width} height={height}>
          <G transform={`translate(${mapOffset.x} ${mapOffset.y})`}>
            <G
              transform={`translate(${width / 2} ${height / 2}) scale(${pixelsPerMeter}) translate(${-eastM} ${northM})`}>
              <StreetLayer
                x={eastM - mapOffset.x / pixelsPerMeter}
                y={-northM - mapOffset.y / pixelsPerMeter}
                extentM={Math.hypot(width, height) / 2 / pixelsPerMeter}
                isDark={isDark}
              />
            </G>
            {userPoint && (
              <Circle
                cx={userPoint.x}
                cy={userPoint.y}
                r={7}
                fill={USER_POSITION_COLOR}
                stroke={FIXED_COLORS.white}
                strokeWidth={2.5}
              />
            )}
            {pinPoint && savedPoint && (
              <G stroke={markerColor} strokeWidth={2} fill='none'>
                <Circle cx={savedPoint.x} cy={savedPoint.y} r={6} />
                <Line
                  x1={savedPoint.x}
                  y1={savedPoint.y}
                  x2={pinPoint.x}
                  y2={pinPoint.y}
                  strokeDasharray='3 4'
                />
              </G>
            )}
            {pinPoint && (
              <G
                transform={`translate(${pinPoint.x + pinOffset.x} ${pinPoint.y + pinOffset.y})`}>
                <Circle
                  r={radiusM * pixelsPerMeter}
                  fill={tintColor}
                  fillOpacity={0.25}
                  stroke={tintColor}
                  strokeWidth={2}
                />
                <Path
                  d={LOGO_PATH}
                  fill={markerColor}
                  fillRule='evenodd'
                  transform='scale(0.62) translate(-32 -59)'
                />
              </G>
            )}
          </G>
        </Svg>
      </View>
    </View>
  );
}
