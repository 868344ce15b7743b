import {
  LogLevel,
  PersistMode,
  type Config,
  type CurrentPositionRequest,
} from 'react-native-background-geolocation';

/** The default activates only the regions within about 1 km of the last fix. */
const PROXIMITY_RADIUS_M = 1_000_000;

/** Monitors regions only: no upload, location history, log or dialog. */
export const LIBRARY_CONFIG: Config = {
  app: { stopOnTerminate: false, startOnBoot: true, enableHeadless: true },
  activity: { disableMotionActivityUpdates: true },
  geolocation: {
    disableLocationAuthorizationAlert: true,
    geofenceInitialTriggerEntry: false,
    // High accuracy needs a foreground service, which Google Play disallows.
    geofenceModeHighAccuracy: false,
    geofenceProximityRadius: PROXIMITY_RADIUS_M,
  },
  logger: { debug: false, logLevel: LogLevel.Off },
  persistence: {
    persistMode: PersistMode.None,
    disableProviderChangeRecord: true,
  },
};

export const FRESH_FIX_REQUEST: CurrentPositionRequest = {
  persist: false,
  maximumAge: 0,
  // Sampling ends at the first fix within `desiredAccuracy` meters.
  samples: 3,
  desiredAccuracy: 40,
  // In seconds.
  timeout: 10,
};
