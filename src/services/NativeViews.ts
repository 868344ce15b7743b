import type { ComponentType, Ref } from 'react';

import type { Coordinates, LocationFix } from '../models/coordinates';

/** Fills its parent. It is a still picture unless `onPinChange` is set. */
export interface MapViewProps {
  /** The camera moves when this value changes; null shows the widest view. */
  center: Coordinates | null;
  pin: Coordinates | null;
  /** The circle around the pin, which the zoom level keeps in view. */
  radiusM: number;
  /** Drawn as a ring with a dashed line to `pin`. */
  savedPin?: Coordinates | null;
  /** Drawn as the user's position. */
  userFix?: LocationFix | null;
  /** `#RRGGBB` */
  tintColor: string;
  isDark: boolean;
  /** Called when the user drops the dragged pin or taps the map. */
  onPinChange?: (pin: Coordinates) => void;
}

export interface CameraHandle {
  /** Resolves the bytes of an image file without writing it to disk. */
  capturePhoto(): Promise<Uint8Array>;
}

/** A viewfinder that fills its parent. It needs the `camera` permission. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  /** Called when there is no camera or its session fails. */
  onError: () => void;
}

/** An inline picker in the phone's time zone. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  /** `#RRGGBB` */
  tintColor: string;
  isDark: boolean;
  onChange: (value: Date) => void;
}

export interface NativeViews {
  MapView: ComponentType<MapViewProps>;
  CameraView: ComponentType<CameraViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
