import type { Billing, PurchaseResult } from '../../services/Billing';
import type { Services } from '../../services/Services';
import { onReturnToForeground } from '../events/onReturnToForeground';
import type { SettingsStore } from '../settings/SettingsStore';

/** Losing Plus also turns sync off. It never affects stored codes. */
function storeEntitlement(
  settings: SettingsStore,
  isOwned: boolean,
): Promise<void> {
  return settings.updateSettings(
    isOwned ? { isPlus: true } : { isPlus: false, syncOn: false },
  );
}

export async function buyPlus(
  billing: Billing,
  settings: SettingsStore,
): Promise<PurchaseResult> {
  const result = await billing.buy();
  if (result === 'purchased') {
    await storeEntitlement(settings, true);
  }
  return result;
}

/** Resolves whether the store account owns Plus. */
export async function restorePlus(
  billing: Billing,
  settings: SettingsStore,
): Promise<boolean> {
  const isOwned = await billing.restore();
  await storeEntitlement(settings, isOwned);
  return isOwned;
}

/**
 * Follows approvals and refunds. It queries in the foreground only, so that an
 * arrival causes no network request.
 */
export function startEntitlementMonitor(
  { appLifecycle, billing }: Pick<Services, 'appLifecycle' | 'billing'>,
  settings: SettingsStore,
): void {
  async function refreshEntitlement(): Promise<void> {
    await settings.waitUntilLoaded();
    if (appLifecycle.getState() === 'background') {
      return;
    }
    const wasPlus = settings.getValue().isPlus;
    try {
      const isOwned = await billing.queryEntitlement();
      // Comparing with `wasPlus` keeps a query that started before a purchase
      // from undoing it.
      if (isOwned !== wasPlus) {
        await storeEntitlement(settings, isOwned);
      }
    } catch {
      // A failed query proves nothing, so `isPlus` keeps its value.
    }
  }

  refreshEntitlement();
  billing.onEntitlementChange(refreshEntitlement);
  onReturnToForeground(appLifecycle, refreshEntitlement);
}
