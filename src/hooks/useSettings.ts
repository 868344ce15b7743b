import type { Settings } from '../models/settings';
import { useRuntime } from './useRuntime';
import { useStoreValue } from './useStoreValue';

export function useSettings(): Settings {
  return useStoreValue(useRuntime().settings);
}
