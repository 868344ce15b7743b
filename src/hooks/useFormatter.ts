import { useMemo } from 'react';

import { Formatter } from '../core/format/Formatter';
import { useServices } from './useServices';

export function useFormatter(): Formatter {
  const services = useServices();
  return useMemo(() => new Formatter(services), [services]);
}
