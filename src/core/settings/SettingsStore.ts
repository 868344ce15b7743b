import { DEFAULT_SETTINGS, type Settings } from '../../models/settings';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { callWithRetry } from '../callWithRetry';
import { TaskQueue } from '../events/TaskQueue';
import { ValueStore } from '../events/ValueStore';

const STORAGE_KEY = 'settings';

/** Invalid JSON reads as empty, so that the next update can replace it. */
function parseSettings(json: string | null): Partial<Settings> {
  try {
    return JSON.parse(json ?? '{}');
  } catch {
    return {};
  }
}

/** Holds the defaults until the stored settings are loaded. */
export class SettingsStore {
  private readonly current = new ValueStore<Settings>(DEFAULT_SETTINGS);
  private readonly queue = new TaskQueue();
  private readonly initialLoad: Promise<void>;

  readonly getValue = this.current.getValue;
  readonly subscribe = this.current.subscribe;

  constructor(private readonly storage: KeyValueStorage) {
    this.initialLoad = this.queue.runTask(async () => {
      const settings = await callWithRetry(() => this.readSettings()).catch(
        () => DEFAULT_SETTINGS,
      );
      this.current.setValue(settings);
    });
  }

  waitUntilLoaded(): Promise<void> {
    return this.initialLoad;
  }

  /** Rejects, and changes nothing, when the storage fails. */
  updateSettings(changes: Partial<Settings>): Promise<void> {
    return this.queue.runTask(async () => {
      const settings = { ...(await this.readSettings()), ...changes };
      await this.writeSettings(settings);
      this.current.setValue(settings);
    });
  }

  private async readSettings(): Promise<Settings> {
    const json = await this.storage.getItem(STORAGE_KEY);
    return { ...DEFAULT_SETTINGS, ...parseSettings(json) };
  }

  private async writeSettings(settings: Settings): Promise<void> {
    const json = JSON.stringify(settings);
    try {
      await this.storage.setItem(STORAGE_KEY, json);
    } catch (error) {
      // A write can take effect and still report an error.
      if ((await this.storage.getItem(STORAGE_KEY)) !== json) {
        throw error;
      }
    }
  }
}
