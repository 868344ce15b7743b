import { DAY_MS } from '../../src/constants/durations';
import { buildGuestPassLink } from '../../src/core/passes/buildGuestPassLink';
import type { PassRequest } from '../../src/core/passes/buildPass';
import { listGuestPassSummaries } from '../../src/core/passes/passSummaries';
import type { Code } from '../../src/models/code';
import { buildPin, buildPlace } from './buildPlace';
import {
  createUnlockedPhone,
  getRuntime,
  type TestPhone,
} from './createTestPhone';
import { runPendingTasks } from './runPendingTasks';

export const PASS_PLACE = buildPlace({
  id: 'maple',
  ...buildPin(0),
  codes: [
    { id: 'door', label: 'Street door', value: '4821#' },
    { id: 'gate', label: 'Inner gate', value: '0070' },
  ],
});

export function createOwnerPhone() {
  return createUnlockedPhone({ places: [PASS_PLACE] });
}

/** Creates "Weekend visit", with the street door for 1 day, unless overridden. */
export async function createPass(
  phone: TestPhone,
  request: Partial<PassRequest> = {},
) {
  const { passes, vault } = getRuntime(phone);
  const passId = await passes.createPass({
    placeId: 'maple',
    codeIds: ['door'],
    label: 'Weekend visit',
    expiryTime: phone.clock.getTime() + DAY_MS,
    ...request,
  });
  const pass = vault.getRecord('guestPass', passId)!;
  return { ...pass, url: buildGuestPassLink(phone.config.storeUrl, pass) };
}

export async function createOwnerWithPass(request?: Partial<PassRequest>) {
  const owner = await createOwnerPhone();
  const pass = await createPass(owner, request);
  await runPendingTasks();
  return { owner, pass, ...getRuntime(owner) };
}

export function editCode(phone: TestPhone, id: string, changes: Partial<Code>) {
  const { vault } = getRuntime(phone);
  vault.commitChanges({
    saved: [{ ...vault.getRecord('code', id)!, ...changes }],
  });
}

export function listPasses(phone: TestPhone) {
  return listGuestPassSummaries(
    phone.cryptography,
    getRuntime(phone).vault,
    phone.clock.getTime(),
  );
}
