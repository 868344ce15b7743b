import { Linking, Platform } from 'react-native';

import type { Coordinates } from '../models/coordinates';
import type { Links } from '../services/Links';
import type { Unsubscribe } from '../services/Unsubscribe';
import { requireModule } from './requireModule';
import NativeLinkQueueIOS from './specs/NativeLinkQueueIOS';
import { UrlQueue } from './UrlQueue';

/** About 0.1 m. Fixed notation also avoids an exponent near 0 degrees. */
const COORDINATE_DECIMAL_COUNT = 6;

function forwardIosUrls(urlQueue: UrlQueue): void {
  const nativeQueue = requireModule(NativeLinkQueueIOS, 'NativeLinkQueueIOS');

  async function drainNativeQueue(): Promise<void> {
    for (const url of await nativeQueue.drainUrls().catch(() => [])) {
      urlQueue.deliverUrl(url);
    }
  }
  nativeQueue.onUrlQueued(drainNativeQueue);
  drainNativeQueue();
}

/** Listens from its creation, so that no URL is lost before a screen mounts. */
export class SystemLinks implements Links {
  private readonly urlQueue = new UrlQueue();

  constructor() {
    if (Platform.OS === 'ios') {
      forwardIosUrls(this.urlQueue);
    } else {
      Linking.addEventListener('url', ({ url }) =>
        this.urlQueue.deliverUrl(url),
      );
    }
  }

  onUrl(listener: (url: string) => void): Unsubscribe {
    return this.urlQueue.setListener(listener);
  }

  /** Android only: delivers the URL that started the current Activity. */
  async deliverLaunchUrl(): Promise<void> {
    const url = await Linking.getInitialURL().catch(() => null);
    if (url) {
      this.urlQueue.deliverUrl(url);
    }
  }

  async openDirections({ lat, lng }: Coordinates): Promise<void> {
    const destination = [lat, lng]
      .map(degrees => degrees.toFixed(COORDINATE_DECIMAL_COUNT))
      .join(',');
    await Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${destination}`
        : `geo:${destination}?q=${destination}`,
    );
  }
}
