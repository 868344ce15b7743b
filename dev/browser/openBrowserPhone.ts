import { clear, createStore, entries, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import { createFakePhone, type FakePhone } from '../fakes/createFakePhone';
import type { FakeDatabase } from '../fakes/FakeDatabase';
import { FakeDisk } from '../fakes/FakeDisk';
import { nobleCryptography } from '../fakes/nobleCryptography';
import { installSampleData } from '../sampleData/installSampleData';
import {
  SAMPLE_CONTACTS,
  SAMPLE_GEOCODER_RESULTS,
} from '../sampleData/sampleContacts';
import { browserFiles } from './browserFiles';
import { browserImages } from './browserImages';
import { claimPhoneNumber } from './claimPhoneNumber';
import { IndexedDbCloud } from './IndexedDbCloud';

export interface BrowserPhone {
  phone: FakePhone;
  phoneNumber: number;
  /** Erases the phone and reloads the page. */
  resetPhone: (withSampleData: boolean) => Promise<void>;
}

/** Transactions are synchronous, so the microtask runs after they end. */
function flushAfterWrites(database: FakeDatabase): void {
  let isFlushScheduled = false;
  database.writes.subscribe(() => {
    if (!isFlushScheduled) {
      isFlushScheduled = true;
      queueMicrotask(() => {
        isFlushScheduled = false;
        database.flushFile();
      });
    }
  });
}

/** Opens this tab's phone from IndexedDB and launches the app on it. */
export async function openBrowserPhone(): Promise<BrowserPhone> {
  const phoneNumber = await claimPhoneNumber();
  const store = createStore(`doorpin-phone-${phoneNumber}`, 'values');
  const disk = new FakeDisk(
    new Map(await entries<string, unknown>(store)),
    (name, value) => set(name, value, store),
  );
  const phone = createFakePhone({
    cloud: new IndexedDbCloud(),
    cryptography: nobleCryptography,
    disk,
    files: browserFiles,
    images: browserImages,
    sqlJs: await initSqlJs({ locateFile: () => sqlWasmUrl }),
  });
  flushAfterWrites(phone.database);
  phone.contacts.entries.setValue(SAMPLE_CONTACTS);
  phone.geocoder.coordinatesByAddress.setValue(SAMPLE_GEOCODER_RESULTS);

  const needsSampleData = disk.createStore(
    'needsSampleData',
    phoneNumber === 1,
  );
  if (needsSampleData.getValue()) {
    await installSampleData(phone);
    needsSampleData.setValue(false);
  }
  phone.appLifecycle.moveToForeground();

  async function resetPhone(withSampleData: boolean): Promise<void> {
    phone.appLifecycle.terminateProcess();
    await clear(store);
    await set('needsSampleData', withSampleData, store);
    window.location.reload();
  }

  return { phone, phoneNumber, resetPhone };
}
