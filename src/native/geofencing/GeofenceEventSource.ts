import { Platform } from 'react-native';
import BackgroundGeolocation, {
  type GeofenceEvent,
  type HeadlessEvent,
} from 'react-native-background-geolocation';

import type { GeofencingEvent } from '../../services/Geofencing';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { convertToFix } from '../convertToFix';
import {
  buildMovementGeofence,
  MOVEMENT_GEOFENCE_ID,
  rebuildGeofence,
} from './geofences';
import { LIBRARY_CONFIG } from './libraryConfig';

/** An event has no caller to report to, and the next one repeats the work. */
function ignoreFailure(): void {}

/** Keeps iOS from suspending the app until `runTask` settles. */
async function runAsBackgroundTask(
  runTask: () => Promise<void>,
): Promise<void> {
  if (Platform.OS !== 'ios') {
    return runTask();
  }
  const taskId = await BackgroundGeolocation.startBackgroundTask();
  try {
    await runTask();
  } finally {
    await BackgroundGeolocation.stopBackgroundTask(taskId);
  }
}

/** Adds the library's stored geofences again, which replaces each of them. */
async function reregisterGeofences(): Promise<void> {
  const geofences = await BackgroundGeolocation.getGeofences();
  if (geofences.length > 0) {
    await BackgroundGeolocation.addGeofences(geofences.map(rebuildGeofence));
  }
}

/** Initializes the library and translates its events for `handler`. */
export class GeofenceEventSource {
  handler: ((event: GeofencingEvent) => Promise<void>) | null = null;
  private markInitialized?: () => void;
  private readonly initialization = new Promise<void>(resolve => {
    this.markInitialized = resolve;
  });

  /** Resolves after `ready`, or when a headless task starts. */
  waitUntilInitialized(): Promise<void> {
    return this.initialization;
  }

  /**
   * Call it at module scope on iOS. On Android call it for each Activity and
   * never headless: a headless `ready` stops the events of the next Activity.
   */
  startListening(): Unsubscribe {
    const subscriptions = [
      BackgroundGeolocation.onGeofence(event =>
        runAsBackgroundTask(() => this.reportCrossing(event)).catch(
          ignoreFailure,
        ),
      ),
      BackgroundGeolocation.onProviderChange(() =>
        runAsBackgroundTask(() => this.reportAvailabilityChange()).catch(
          ignoreFailure,
        ),
      ),
    ];
    BackgroundGeolocation.ready(LIBRARY_CONFIG)
      .catch(ignoreFailure)
      .then(this.markInitialized);
    return () => subscriptions.forEach(subscription => subscription.remove());
  }

  /** Android only, at module scope: receives events while no Activity exists. */
  registerHeadlessTask(): void {
    BackgroundGeolocation.registerHeadlessTask(event =>
      this.handleHeadlessEvent(event).catch(ignoreFailure),
    );
  }

  private async handleHeadlessEvent(event: HeadlessEvent): Promise<void> {
    this.markInitialized?.();
    if (event.name === 'geofence') {
      await this.reportCrossing(event.params as GeofenceEvent);
    } else if (event.name === 'boot' || event.name === 'providerchange') {
      await this.reportAvailabilityChange();
    }
  }

  private async reportCrossing(event: GeofenceEvent): Promise<void> {
    const { identifier, action, location } = event;
    if (identifier !== MOVEMENT_GEOFENCE_ID) {
      const type = action === 'EXIT' ? 'exit' : 'enter';
      await this.handler?.({ type, regionId: identifier });
      return;
    }
    // Moved now, so that the next exit fires even when no fresh fix follows.
    await BackgroundGeolocation.addGeofence(
      buildMovementGeofence(convertToFix(location)),
    ).catch(ignoreFailure);
    await this.handler?.({ type: 'significantChange' });
  }

  private async reportAvailabilityChange(): Promise<void> {
    // Android drops its geofences when location is switched off and on reboot,
    // while the library keeps listing them.
    if (Platform.OS === 'android') {
      await reregisterGeofences().catch(ignoreFailure);
    }
    await this.handler?.({ type: 'availabilityChange' });
  }
}
