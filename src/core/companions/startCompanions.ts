import type { Services } from '../../services/Services';
import type { CoreState } from '../CoreState';
import type { VaultEvent } from '../vault/Vault';
import { createShortcutsCompanion } from './createShortcutsCompanion';
import { createWatchCompanion } from './createWatchCompanion';
import { createWidgetCompanion } from './createWidgetCompanion';
import { DistanceCache } from './DistanceCache';
import { PayloadPublisher } from './PayloadPublisher';

type CompanionServices = Pick<
  Services,
  | 'appLifecycle'
  | 'clock'
  | 'cryptography'
  | 'keyValueStorage'
  | 'shortcuts'
  | 'watch'
  | 'widget'
>;

function canChangePayloads(event: VaultEvent): boolean {
  return event.type === 'committed'
    ? event.placeIds.length > 0
    : event.type !== 'locked';
}

/** Keeps the widget, the watch and the shortcuts current, without screens. */
export function startCompanions(
  services: CompanionServices,
  state: CoreState,
): void {
  const distances = new DistanceCache();
  const widgetPublisher = new PayloadPublisher(
    services,
    createWidgetCompanion(services, state, distances),
  );
  const watchPublisher = new PayloadPublisher(
    services,
    createWatchCompanion(services, state, distances),
  );
  const shortcutsPublisher = new PayloadPublisher(
    services,
    createShortcutsCompanion(services, state),
  );

  function scheduleAllUpdates(): void {
    widgetPublisher.scheduleUpdate();
    watchPublisher.scheduleUpdate();
    shortcutsPublisher.scheduleUpdate();
  }

  // Loading the settings is also a change, which starts the launch's update.
  state.settings.subscribe(scheduleAllUpdates);
  state.vault.subscribe(event => {
    if (canChangePayloads(event)) {
      scheduleAllUpdates();
    }
  });
  state.position.subscribe(fix => {
    if (fix !== null && distances.updateOrigin(fix)) {
      widgetPublisher.scheduleUpdate();
      watchPublisher.scheduleUpdate();
    }
  });
  services.watch.onStatusChange(() => watchPublisher.scheduleResend());
  // Runs pending updates and retries failed ones before the app is suspended.
  services.appLifecycle.onStateChange(lifecycleState => {
    if (lifecycleState === 'background') {
      scheduleAllUpdates();
    }
  });
}
