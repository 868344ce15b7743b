import { buildPlace } from '../../../../test/support/buildPlace';
import {
  createUnlockedPhone,
  getRuntime,
} from '../../../../test/support/createTestPhone';
import type { PlaceFormValues } from '../../../models/placeForm';
import { FreeLimitError } from '../../billing/freeLimit';
import { buildEditValues, createCodeValues } from '../placeFormValues';
import { getPlaceSummary } from '../placeSummaries';
import { buildCodeDraft } from '../recordDrafts';
import { savePlaceForm } from '../savePlaceForm';
import { updatePlace } from '../updatePlace';

const placeId = 'mapleCourt00000000000';
const PIN = { lat: 51.5, lng: -0.1 };
const FOUR_CODES = ['1', '2', '3', '4'].map(value => ({ value }));

/** Opens the form of a place with the codes Gate 1111 and Lobby 2222. */
async function openForm(fields = {}) {
  const codes = [
    { label: 'Gate', value: '1111' },
    { label: 'Lobby', value: '2222' },
  ];
  const phone = await createUnlockedPhone({
    places: [buildPlace({ id: placeId, codes, ...fields })],
  });
  const runtime = getRuntime(phone);
  const { vault } = runtime;
  const initialValues = buildEditValues(getPlaceSummary(vault, placeId)!);
  return {
    vault,
    codes: initialValues.codes,
    getPlace: () => vault.getRecord('place', placeId),
    listCodeValues: () => vault.listCodes(placeId).map(code => code.value),
    saveForm: (changes: Partial<PlaceFormValues>) => {
      const values = { ...initialValues, ...changes };
      savePlaceForm(runtime, { placeId, initialValues, values }, Date.now());
    },
  };
}

it('writes only the changed record', async () => {
  const { vault, codes, saveForm } = await openForm();
  const handleEvent = jest.fn();
  vault.subscribe(handleEvent);

  saveForm({ codes: [codes[0], { ...codes[1], value: '3333' }] });

  expect(handleEvent.mock.calls).toMatchObject([
    [{ records: [{ value: '3333' }] }],
  ]);
});

it('trims the name and a code value', async () => {
  const { getPlace, listCodeValues, saveForm } = await openForm();

  saveForm({ name: ' Elm Court ', codes: [createCodeValues(' 0070 ')] });

  expect(getPlace()).toMatchObject({ name: 'Elm Court' });
  expect(listCodeValues()).toEqual(['0070']);
});

it('orders new codes after the stored ones', async () => {
  const { codes, listCodeValues, saveForm } = await openForm();

  saveForm({ codes: [codes[1], createCodeValues('9'), createCodeValues('8')] });

  expect(listCodeValues()).toEqual(['2222', '9', '8']);
});

it('replaces a removed photo with the added ones, in order', async () => {
  const { vault, saveForm } = await openForm({ photos: [Uint8Array.of(1)] });
  const data = { image: Uint8Array.of(2), thumbnail: Uint8Array.of(3) };

  saveForm({
    photos: [
      { id: 'z', data },
      { id: 'a', data },
    ],
  });

  expect(vault.listPhotos(placeId).map(photo => photo.id)).toEqual(['z', 'a']);
  expect(Array.from(vault.readPhotoBytes('z', 'image'))).toEqual([2]);
});

describe('pin', () => {
  it('sets the saved spot and the reminder when it is the first', async () => {
    const { getPlace, saveForm } = await openForm();

    saveForm({ pin: PIN });

    expect(getPlace()).toMatchObject({
      savedLat: 51.5,
      savedLng: -0.1,
      reminderOn: true,
    });
  });

  it('keeps the saved spot when it moves', async () => {
    const { getPlace, saveForm } = await openForm(PIN);

    saveForm({ pin: { lat: 52, lng: 0 } });

    expect(getPlace()).toMatchObject({ lat: 52, lng: 0, savedLat: 51.5 });
  });

  it('turns the reminder off when it is removed', async () => {
    const { getPlace, saveForm } = await openForm(PIN);

    saveForm({ pin: null });

    expect(getPlace()).toMatchObject({ lat: null, reminderOn: false });
  });
});

describe('free limit', () => {
  it('refuses a fourth code and writes nothing', async () => {
    const { codes, getPlace, saveForm } = await openForm();
    const fourCodes = [...codes, createCodeValues('3'), createCodeValues('4')];

    expect(() => saveForm({ name: 'Elm', codes: fourCodes })).toThrow(
      FreeLimitError,
    );
    expect(getPlace()).toMatchObject({ name: 'Maple Court' });
  });

  it('allows replacing a code above the limit', async () => {
    const { codes, listCodeValues, saveForm } = await openForm({
      codes: FOUR_CODES,
    });

    saveForm({ codes: [...codes.slice(1), createCodeValues('5')] });

    expect(listCodeValues()).toEqual(['2', '3', '4', '5']);
  });
});

describe('concurrent change', () => {
  it('keeps a place field that the user did not change', async () => {
    const { vault, getPlace, saveForm } = await openForm();
    updatePlace(vault, placeId, { notes: 'Synced' });

    saveForm({ name: 'Elm Court' });

    expect(getPlace()).toMatchObject({ name: 'Elm Court', notes: 'Synced' });
  });

  it('merges both edits of the tags', async () => {
    const { vault, getPlace, saveForm } = await openForm({ tags: ['a', 'b'] });
    updatePlace(vault, placeId, { tags: ['b', 'synced'] });

    saveForm({ tags: ['a', 'typed'] });

    expect(getPlace()).toMatchObject({ tags: ['typed', 'synced'] });
  });

  it('keeps a code field that the user did not change', async () => {
    const { vault, codes, saveForm } = await openForm();
    const [gate] = vault.listCodes(placeId);
    vault.commitChanges({ saved: [{ ...gate, value: '9999' }] });

    saveForm({ codes: [{ ...codes[0], label: 'Side gate' }, codes[1]] });

    expect(vault.getRecord('code', gate.id)).toMatchObject({
      label: 'Side gate',
      value: '9999',
    });
  });

  it('keeps an added code when the user removes another', async () => {
    const { vault, codes, listCodeValues, saveForm } = await openForm();
    vault.commitChanges({
      saved: [buildCodeDraft({ placeId, value: '3333', sortIndex: 2 }, 0)],
    });

    saveForm({ codes: [codes[0]] });

    expect(listCodeValues()).toEqual(['1111', '3333']);
  });

  it('does not restore a deleted code', async () => {
    const { vault, codes, listCodeValues, saveForm } = await openForm();
    vault.commitChanges({ deleted: [{ type: 'code', id: codes[0].id }] });

    saveForm({ name: 'Elm Court' });

    expect(listCodeValues()).toEqual(['2222']);
  });

  it('restores a deleted code whose value the user typed', async () => {
    const { vault, codes, listCodeValues, saveForm } = await openForm();
    vault.commitChanges({ deleted: [{ type: 'code', id: codes[1].id }] });

    saveForm({ codes: [codes[0], { ...codes[1], value: '3333' }] });

    expect(listCodeValues()).toEqual(['1111', '3333']);
  });

  it('saves a missing place under the id of its codes', async () => {
    const { vault, getPlace, listCodeValues, saveForm } = await openForm();
    vault.commitChanges({ deleted: [{ type: 'place', id: placeId }] });

    saveForm({ name: 'Elm Court' });

    expect(getPlace()).toMatchObject({ name: 'Elm Court' });
    expect(listCodeValues()).toEqual(['1111', '2222']);
  });
});
