import {
  buildEditValues,
  createCodeValues,
  createPlaceValues,
} from '../../../src/core/places/placeFormValues';
import { getPlaceSummary } from '../../../src/core/places/placeSummaries';
import { savePlaceForm } from '../../../src/core/places/savePlaceForm';
import { buildPin } from '../../support/buildPlace';
import {
  createTestPhone,
  getRuntime,
  relaunchAndUnlock,
  type TestPhone,
} from '../../support/createTestPhone';
import { deletePlaceByName, findPlaceId } from '../../support/syncPhones';
import { EMPTY_STATE, type Scenario } from '../Scenario';
import {
  createSeededPhone,
  GYM,
  MAPLE,
  OFFICE,
  restoreOfficeBackup,
  SEEDED_STATE,
} from './fixtures';

function buildPhoto(byte: number) {
  const jpeg = Uint8Array.of(byte);
  return { id: `photo${byte}`, data: { image: jpeg, thumbnail: jpeg } };
}

function saveOffice(phone: TestPhone) {
  const initialValues = createPlaceValues('Office');
  const values = {
    ...initialValues,
    pin: buildPin(2000),
    codes: [createCodeValues('2222'), createCodeValues('3333')],
    photos: [buildPhoto(2), buildPhoto(3)],
  };
  const submission = { placeId: 'office', initialValues, values };
  savePlaceForm(getRuntime(phone), submission, phone.clock.getTime());
}

/** Changes the name, the pin and a code, and replaces a shared code and the photo. */
function editMaple(phone: TestPhone) {
  const runtime = getRuntime(phone);
  const placeId = findPlaceId(phone, 'Maple Court');
  const initialValues = buildEditValues(
    getPlaceSummary(runtime.vault, placeId)!,
  );
  const values = {
    ...initialValues,
    name: 'Elm Court',
    pin: buildPin(3000),
    codes: [
      { ...initialValues.codes[0], value: '5555' },
      createCodeValues('6666'),
    ],
    photos: [buildPhoto(4)],
  };
  const submission = { placeId, initialValues, values };
  savePlaceForm(runtime, submission, phone.clock.getTime());
}

export const VAULT_SCENARIOS: Scenario[] = [
  {
    name: 'first run and first save',
    async createPhone() {
      const phone = await createTestPhone();
      phone.permissions.grantReminderPermissions();
      return phone;
    },
    async runOperation(phone) {
      phone.appLifecycle.moveToForeground();
      await getRuntime(phone).vaultLock.unlockVault();
      saveOffice(phone);
    },
    oldState: EMPTY_STATE,
    newState: { ...EMPTY_STATE, places: OFFICE },
  },
  {
    name: 'launch and unlock',
    createPhone: createSeededPhone,
    runOperation: relaunchAndUnlock,
    oldState: SEEDED_STATE,
    newState: SEEDED_STATE,
  },
  {
    name: 'save with photos',
    createPhone: createSeededPhone,
    runOperation: saveOffice,
    oldState: SEEDED_STATE,
    newState: { ...SEEDED_STATE, places: { ...MAPLE, ...GYM, ...OFFICE } },
  },
  {
    name: 'edit',
    createPhone: createSeededPhone,
    runOperation: editMaple,
    oldState: SEEDED_STATE,
    newState: {
      ...SEEDED_STATE,
      places: { 'Elm Court': { codes: ['5555', '6666'], photos: [4] }, ...GYM },
      storedPassCount: 0,
    },
  },
  {
    name: 'delete with a guest pass',
    createPhone: createSeededPhone,
    runOperation: phone => deletePlaceByName(phone, 'Maple Court'),
    oldState: SEEDED_STATE,
    newState: { ...SEEDED_STATE, places: GYM, storedPassCount: 0 },
  },
  {
    name: 'restore',
    createPhone: createSeededPhone,
    runOperation: restoreOfficeBackup,
    oldState: SEEDED_STATE,
    newState: { ...SEEDED_STATE, places: { ...MAPLE, ...GYM, ...OFFICE } },
  },
];
