import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMap, {
  Circle,
  Marker,
  Polyline,
  type LatLng,
} from 'react-native-maps';

import type { MapViewProps } from '../../services/NativeViews';
import { FIXED_COLORS } from '../../styles/palette';
import { DotMarker } from './DotMarker';
import { computeRegion, convertToLatLng } from './mapGeometry';

/** The length of the map's shorter edge, in multiples of the radius. */
const EDITABLE_SPAN_FACTOR = 4;
const STATIC_SPAN_FACTOR = 2.6;

const CAMERA_ANIMATION_MS = 250;
const CIRCLE_ALPHA_HEX = '40';
const DASH_PATTERN = [4, 6];

export function PlatformMap(props: MapViewProps): ReactNode {
  const { center, pin, savedPin, userFix, radiusM } = props;
  const { tintColor, isDark, onPinChange } = props;
  const isEditable = onPinChange !== undefined;
  const mapRef = useRef<NativeMap>(null);
  // Android detaches the map of a covered screen. When the screen returns, it
  // restores the earlier camera position and reports `onMapReady` again.
  const [readyCount, setReadyCount] = useState(0);

  const spanFactor = isEditable ? EDITABLE_SPAN_FACTOR : STATIC_SPAN_FACTOR;
  const { latitude, longitude, latitudeDelta, longitudeDelta } = computeRegion(
    center,
    radiusM * spanFactor,
  );
  // Compared by value, so that a render does not undo the user's panning.
  const region = useMemo(
    () => ({ latitude, longitude, latitudeDelta, longitudeDelta }),
    [latitude, longitude, latitudeDelta, longitudeDelta],
  );

  useEffect(() => {
    if (readyCount > 0) {
      mapRef.current?.animateToRegion(region, CAMERA_ANIMATION_MS);
    }
  }, [readyCount, region]);

  function movePin(event: { nativeEvent: { coordinate: LatLng } }): void {
    const { coordinate } = event.nativeEvent;
    onPinChange?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <View className='flex-1' pointerEvents={isEditable ? 'auto' : 'none'}>
      <NativeMap
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        onMapReady={() => setReadyCount(count => count + 1)}
        onPress={movePin}
        onPoiClick={movePin}>
        {userFix && (
          <DotMarker
            position={userFix}
            className='border-background bg-foreground'
          />
        )}
        {savedPin && (
          <DotMarker position={savedPin} className='border-foreground' />
        )}
        {pin && savedPin && (
          <Polyline
            coordinates={[savedPin, pin].map(convertToLatLng)}
            strokeColor={isDark ? FIXED_COLORS.white : FIXED_COLORS.black}
            strokeWidth={2}
            lineDashPattern={DASH_PATTERN}
          />
        )}
        {pin && (
          <Circle
            center={convertToLatLng(pin)}
            radius={radiusM}
            fillColor={tintColor + CIRCLE_ALPHA_HEX}
            strokeColor={tintColor}
            strokeWidth={2}
          />
        )}
        {pin && (
          <Marker
            coordinate={convertToLatLng(pin)}
            pinColor={tintColor}
            draggable={isEditable}
            stopPropagation
            zIndex={1}
            onDragEnd={movePin}
          />
        )}
      </NativeMap>
    </View>
  );
}
