import fc from 'fast-check';

import { listPlaceSummaries } from '../../src/core/places/placeSummaries';
import { SYNCED_TYPES } from '../../src/core/sync/remoteId';
import type { Vault } from '../../src/core/vault/Vault';
import type { VaultRecord } from '../../src/models/record';
import { listStoredRecords } from '../support/storedRecords';
import {
  clockOffsetsArbitrary,
  commandsArbitrary,
  type Command,
} from './commands';
import type { UserWrite } from './SimulatedDevice';
import { Simulation } from './Simulation';

const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCE_COUNT ?? 100);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_PER_SEQUENCE_MS = 3000;

function indexById(records: VaultRecord[]) {
  return Object.fromEntries(records.map(record => [record.id, record]));
}

/**
 * The model, which shares no code with the app: a write loses to any write made
 * on top of it, whatever the clocks say, and the latest remaining write wins. So
 * a deleted record returns only through an edit that is later than the delete.
 */
function selectExpectedRecords(writes: UserWrite[]) {
  const replacedIds = new Set(writes.map(write => write.previous?.revisionId));
  const getSortKey = (record: VaultRecord) =>
    record.updatedAt + record.revisionId;
  return indexById(
    writes
      .map(write => write.record)
      .filter(record => !replacedIds.has(record.revisionId))
      .sort((first, second) =>
        getSortKey(first) < getSortKey(second) ? -1 : 1,
      ),
  );
}

function expectEveryCodeListed(vault: Vault) {
  const listedCodes = listPlaceSummaries(vault).flatMap(place => place.codes);
  const liveCodeIds = vault.listRecords('code').map(code => code.id);
  expect(listedCodes.map(code => code.id).sort()).toEqual(liveCodeIds.sort());
}

function expectEveryPhotoReadable(vault: Vault) {
  for (const { id } of vault.listRecords('photo')) {
    const bytes = vault.readPhotoBytes(id, 'image');
    expect(new TextDecoder().decode(bytes)).toBe(id);
  }
}

function expectConvergence({ cloud, devices }: Simulation) {
  const expected = selectExpectedRecords(
    devices.flatMap(({ writes }) => writes),
  );
  for (const device of devices) {
    const { vault } = device.runtime;
    const records = SYNCED_TYPES.flatMap(type => vault.listRevisions(type));
    expect(indexById(records)).toEqual(expected);
    expectEveryCodeListed(vault);
    expectEveryPhotoReadable(vault);
  }
  expect(listStoredRecords(cloud)).toHaveLength(Object.keys(expected).length);
}

async function checkSequence(clockOffsetsMs: number[], commands: Command[]) {
  const simulation = new Simulation();
  try {
    for (const offsetMs of clockOffsetsMs) {
      await simulation.addDevice(offsetMs);
    }
    await simulation.runCommand({
      name: 'addPlace',
      deviceIndex: 0,
      operand: 0,
    });
    await simulation.syncEachDevice();

    for (const command of commands) {
      await simulation.runCommand(command);
    }
    // The first round uploads every device's revisions; the second pulls them.
    await simulation.syncEachDevice();
    await simulation.syncEachDevice();

    expectConvergence(simulation);
  } finally {
    simulation.releaseResources();
  }
}

it(
  'converges three devices on the latest write after any sequence of edits and faults',
  () =>
    fc.assert(
      fc.asyncProperty(clockOffsetsArbitrary, commandsArbitrary, checkSequence),
      { numRuns: SEQUENCE_COUNT, seed: SEED },
    ),
  SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS,
);
