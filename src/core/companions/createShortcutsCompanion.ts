import type { ShortcutsPayload } from '../../models/companionPayloads';
import type { Services } from '../../services/Services';
import type { CoreState } from '../CoreState';
import { buildShortcutsPayload } from './buildPayloads';
import { listReadablePlaces } from './listReadablePlaces';
import type { Companion } from './PayloadPublisher';

export function createShortcutsCompanion(
  { shortcuts }: Pick<Services, 'shortcuts'>,
  state: CoreState,
): Companion<ShortcutsPayload> {
  return {
    async loadPayload() {
      await state.settings.waitUntilLoaded();
      const { areShortcutsEnabled } = state.settings.getValue();
      const places = areShortcutsEnabled ? listReadablePlaces(state) : [];
      return places && buildShortcutsPayload(places);
    },

    sendPayload: payload => shortcuts.publishPayload(payload),
  };
}
