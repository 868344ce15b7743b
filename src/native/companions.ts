import type { Shortcuts } from '../services/Shortcuts';
import type { Watch, WatchStatus } from '../services/Watch';
import type { Widget } from '../services/Widget';
import NativeShortcuts from './specs/NativeShortcuts';
import NativeWatch from './specs/NativeWatch';
import NativeWidget from './specs/NativeWidget';

export const shortcuts: Shortcuts = {
  publishPayload: payload =>
    NativeShortcuts.publishPayload(JSON.stringify(payload)),
};

export const widget: Widget = {
  publishPayload: payload =>
    NativeWidget.publishPayload(JSON.stringify(payload)),
};

export const watch: Watch = {
  getStatus: () => NativeWatch.getStatus() as Promise<WatchStatus>,
  publishPayload: payload =>
    NativeWatch.publishPayload(JSON.stringify(payload)),
  clearPayload: () => NativeWatch.clearPayload(),

  onStatusChange(listener) {
    const subscription = NativeWatch.onStatusChange(listener);
    return () => subscription.remove();
  },
};
