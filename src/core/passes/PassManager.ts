import type { Services } from '../../services/Services';
import type { CoreState } from '../CoreState';

// SKELETON
export class PassManager {
  constructor(
    readonly services: Omit<Services, 'views'>,
    readonly state: CoreState,
  ) {}

  startListening(): void {}

  countActivePasses(_placeId: string): number {
    return 0;
  }

  /** Resolves once the deletion of this phone's pass namespace is durably queued. */
  async revokeAllPasses(): Promise<void> {}
}
