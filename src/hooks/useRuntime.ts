import { createContext } from 'react';

import type { Runtime } from '../core/Runtime';
import { useRequiredContext } from './useRequiredContext';

export const RuntimeContext = createContext<Runtime | null>(null);
RuntimeContext.displayName = 'RuntimeContext';

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext);
}
