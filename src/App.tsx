import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { LockBoundary } from './containers/Lock/LockBoundary';
import type { Runtime } from './core/Runtime';
import { RuntimeContext } from './hooks/useRuntime';
import { ServicesContext } from './hooks/useServices';
import { i18n } from './i18n';
import { LockProvider } from './reducers/LockProvider';
import { PlacesProvider } from './reducers/PlacesProvider';
import { QueryProvider } from './reducers/QueryProvider';
import { ThemeProvider } from './reducers/ThemeProvider';
import { RootNavigator } from './routes/RootNavigator';
import type { Services } from './services/Services';

interface AppProps {
  services: Services;
  /** Started by the entry point, because it also runs with no screen mounted. */
  runtime: Runtime;
}

/** The entry point renders it inside a provider of safe area insets. */
export default function App({ services, runtime }: AppProps): ReactNode {
  const [areSettingsLoaded, setAreSettingsLoaded] = useState(false);

  useEffect(() => {
    runtime.settings.waitUntilLoaded().then(() => setAreSettingsLoaded(true));
  }, [runtime]);

  if (!areSettingsLoaded) {
    return null;
  }
  return (
    <ServicesContext.Provider value={services}>
      <RuntimeContext.Provider value={runtime}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <KeyboardProvider>
              <ThemeProvider>
                <QueryProvider>
                  <LockProvider>
                    <PlacesProvider>
                      <LockBoundary>
                        <RootNavigator />
                      </LockBoundary>
                    </PlacesProvider>
                  </LockProvider>
                </QueryProvider>
              </ThemeProvider>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </RuntimeContext.Provider>
    </ServicesContext.Provider>
  );
}
