import type { Services } from '../../services/Services';
import type { CoreState } from '../CoreState';

// SKELETON
export class ReminderEngine {
  constructor(
    readonly services: Omit<Services, 'views'>,
    readonly state: CoreState,
  ) {}

  startListening(): void {}
}
