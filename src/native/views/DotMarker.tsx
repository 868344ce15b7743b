import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clsx } from 'clsx';
import { Marker } from 'react-native-maps';

import type { Coordinates } from '../../models/coordinates';
import { convertToLatLng } from './mapGeometry';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface DotMarkerProps {
  position: Coordinates;
  className: string;
}

export function DotMarker({ position, className }: DotMarkerProps): ReactNode {
  return (
    <Marker coordinate={convertToLatLng(position)} anchor={CENTER_ANCHOR}>
      <View className={clsx('h-4 w-4 rounded-full border-2', className)} />
    </Marker>
  );
}
