import { Linking, Platform } from 'react-native';
import BackgroundGeolocation from 'react-native-background-geolocation';
import Geolocation, {
  type GeoWatchOptions,
} from 'react-native-geolocation-service';

import { SECOND_MS } from '../constants/durations';
import type { LifecycleState } from '../services/AppLifecycle';
import type { Location } from '../services/Location';
import { appLifecycle } from './appLifecycle';
import { convertToFix } from './convertToFix';

const WATCH_OPTIONS: GeoWatchOptions = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: SECOND_MS,
  fastestInterval: SECOND_MS,
  // Android: use the enabled providers instead of prompting for more.
  showLocationDialog: false,
  forceRequestLocation: true,
};

export const location: Location = {
  isEnabled: async () =>
    (await BackgroundGeolocation.getProviderState()).enabled,

  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),

  // The watch pauses in the background. iOS would keep the GPS running, and
  // Android never resumes a watch that began with location switched off.
  watchFixes(listener) {
    let watchId: number | null = null;

    function stopWatch(): void {
      if (watchId !== null) {
        Geolocation.clearWatch(watchId);
        watchId = null;
      }
    }

    function applyState(state: LifecycleState): void {
      if (state === 'background') {
        stopWatch();
        return;
      }
      watchId ??= Geolocation.watchPosition(
        position => listener(convertToFix(position)),
        undefined,
        WATCH_OPTIONS,
      );
    }

    applyState(appLifecycle.getState());
    const unsubscribe = appLifecycle.onStateChange(applyState);
    return () => {
      unsubscribe();
      stopWatch();
    };
  },
};
