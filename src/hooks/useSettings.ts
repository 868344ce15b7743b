import { saveOrShowError } from '../components/toast';
import type { Settings } from '../models/settings';
import { useRuntime } from './useRuntime';
import { useStoreValue } from './useStoreValue';

export function useSettings(): Settings {
  return useStoreValue(useRuntime().settings);
}

/** Returns a function that saves settings and resolves whether it succeeded. */
export function useSettingsUpdate(): (
  changes: Partial<Settings>,
) => Promise<boolean> {
  const { settings } = useRuntime();
  return changes => saveOrShowError(() => settings.updateSettings(changes));
}
