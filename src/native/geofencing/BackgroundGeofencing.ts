import BackgroundGeolocation from 'react-native-background-geolocation';

import { SECOND_MS } from '../../constants/durations';
import type { LocationFix } from '../../models/coordinates';
import type {
  Geofencing,
  GeofencingEvent,
  Region,
} from '../../services/Geofencing';
import type { Permissions } from '../../services/Permissions';
import { convertToFix } from '../convertToFix';
import { GeofenceEventSource } from './GeofenceEventSource';
import {
  buildMovementGeofence,
  convertToGeofence,
  convertToRegion,
  MOVEMENT_GEOFENCE_ID,
} from './geofences';
import { FRESH_FIX_REQUEST } from './libraryConfig';

const MAX_FIX_AGE_MS = 60 * SECOND_MS;

export class BackgroundGeofencing implements Geofencing {
  readonly eventSource = new GeofenceEventSource();
  private lastFix: LocationFix | null = null;

  constructor(private readonly permissions: Pick<Permissions, 'getStatus'>) {}

  setEventHandler(handler: (event: GeofencingEvent) => Promise<void>): void {
    this.eventSource.handler = handler;
  }

  async startMonitoring(): Promise<void> {
    await this.eventSource.waitUntilInitialized();
    if ((await this.hasPermission()) && !(await this.isMonitoring())) {
      await BackgroundGeolocation.startGeofences();
      await this.centerMovementGeofence();
    }
  }

  async stopMonitoring(): Promise<void> {
    await this.eventSource.waitUntilInitialized();
    this.lastFix = null;
    await BackgroundGeolocation.stop();
    await BackgroundGeolocation.removeGeofences();
    await BackgroundGeolocation.destroyLocations();
    await BackgroundGeolocation.logger.destroyLog();
  }

  async listRegions(): Promise<Region[]> {
    await this.eventSource.waitUntilInitialized();
    const geofences = await BackgroundGeolocation.getGeofences();
    return geofences
      .filter(({ identifier }) => identifier !== MOVEMENT_GEOFENCE_ID)
      .map(convertToRegion);
  }

  async addRegions(regions: Region[]): Promise<void> {
    await this.eventSource.waitUntilInitialized();
    if (regions.length > 0) {
      await BackgroundGeolocation.addGeofences(regions.map(convertToGeofence));
    }
  }

  async removeRegions(regionIds: string[]): Promise<void> {
    await this.eventSource.waitUntilInitialized();
    // The library removes every geofence when the list is empty.
    if (regionIds.length > 0) {
      await BackgroundGeolocation.removeGeofences(regionIds);
    }
  }

  async getFreshFix(): Promise<LocationFix | null> {
    await this.eventSource.waitUntilInitialized();
    if (!(await this.hasPermission())) {
      return null;
    }
    const position = await BackgroundGeolocation.getCurrentPosition(
      FRESH_FIX_REQUEST,
    ).catch(() => null);
    const fix = position && convertToFix(position);
    // On a timeout the library resolves its last known position, of any age.
    if (fix === null || Date.now() - fix.timestamp > MAX_FIX_AGE_MS) {
      return null;
    }
    this.lastFix = fix;
    // After a failure the geofence stays around the previous fix.
    await this.centerMovementGeofence().catch(() => undefined);
    return fix;
  }

  /** The library prompts when it is used without background permission. */
  private async hasPermission(): Promise<boolean> {
    const status = await this.permissions.getStatus('backgroundLocation');
    return status === 'granted';
  }

  private async isMonitoring(): Promise<boolean> {
    return (await BackgroundGeolocation.getState()).enabled;
  }

  private async centerMovementGeofence(): Promise<void> {
    if ((await this.isMonitoring()) && this.lastFix !== null) {
      const geofence = buildMovementGeofence(this.lastFix);
      await BackgroundGeolocation.addGeofence(geofence);
    }
  }
}
