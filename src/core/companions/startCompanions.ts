import type { Services } from '../../services/Services';
import type { CoreState } from '../CoreState';

// SKELETON
export function startCompanions(
  _services: Omit<Services, 'views'>,
  _state: CoreState,
): void {}
