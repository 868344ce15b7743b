import { useEffect, type ReactNode } from 'react';
import { AppRegistry, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { name as appName } from '../../app.json';
import App from '../App';
import { startRuntime } from '../core/Runtime';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { NativeServices } from './createNativeServices';
import { deleteTemporaryFiles } from './files/temporaryFiles';

/** An Android process outlives its Activities, so this runs for each one. */
function connectActivity(services: NativeServices): Unsubscribe {
  services.links.deliverLaunchUrl();
  services.notifications.deliverLaunchPress();
  return services.geofencing.eventSource.startListening();
}

/** Call at module scope: a background launch mounts no component. */
export function startApp(services: NativeServices): void {
  const runtime = startRuntime(services);
  const isAndroid = Platform.OS === 'android';

  if (isAndroid) {
    services.geofencing.eventSource.registerHeadlessTask();
  } else {
    services.geofencing.eventSource.startListening();
  }
  deleteTemporaryFiles();

  function Root(): ReactNode {
    useEffect(() => (isAndroid ? connectActivity(services) : undefined), []);
    return (
      <SafeAreaProvider>
        <App services={services} runtime={runtime} />
      </SafeAreaProvider>
    );
  }
  AppRegistry.registerComponent(appName, () => Root);
}
