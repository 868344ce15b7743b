import { buildPlace } from '../../../../test/support/buildPlace';
import {
  createUnlockedPhone,
  getRuntime,
  type PhoneSetup,
} from '../../../../test/support/createTestPhone';
import { listPlaceSummaries } from '../../places/placeSummaries';
import { parseCsv } from '../parseCsv';
import { saveEntries } from '../saveEntries';

async function importCsv(text: string, setup: PhoneSetup = {}) {
  const phone = await createUnlockedPhone(setup);
  phone.clock.skipTime(60_000);
  saveEntries(getRuntime(phone), parseCsv(text).entries, phone.clock.getTime());
  return listPlaceSummaries(getRuntime(phone).vault);
}

describe('saveEntries', () => {
  it('groups entries by name, in their order', async () => {
    const places = await importCsv(
      'name,label,code\nÉcole,Gate,1111\necole,Door,2222',
    );

    expect(places).toMatchObject([
      { name: 'École', codes: [{ label: 'Gate' }, { label: 'Door' }] },
    ]);
  });

  it('appends a code to a saved place without editing the place', async () => {
    const places = await importCsv('name,label,code\nmaple court,Gate,1111', {
      places: [buildPlace()],
    });

    expect(places).toMatchObject([
      {
        updatedAt: '2027-01-08T09:41:00.000Z',
        codes: [{ label: '' }, { label: 'Gate' }],
      },
    ]);
  });

  it('enables the reminder of a place with a pin', async () => {
    const places = await importCsv(
      'name,code,latitude,longitude\nGym,1111,59,18',
    );

    expect(places).toMatchObject([{ lat: 59, savedLat: 59, reminderOn: true }]);
  });

  it('separates equal names with different pins', async () => {
    const places = await importCsv(
      'name,code,latitude,longitude\nGym,1111,59,18\nGym,2222,48,2',
    );

    expect(places).toMatchObject([{ lat: 59 }, { lat: 48 }]);
  });

  it('saves notes beyond 500 characters in a second place', async () => {
    const firstNotes = 'a'.repeat(300);
    const secondNotes = 'b'.repeat(200);

    const places = await importCsv(
      `name,code,notes\nGym,1111,${firstNotes}\nGym,2222,${secondNotes}`,
    );

    expect(places).toMatchObject([
      { name: 'Gym', notes: firstNotes },
      { name: 'Gym', notes: secondNotes },
    ]);
  });

  it('saves tags beyond 20 in a second place', async () => {
    const tags = Array.from('abcdefghijklmnopqrst');

    const places = await importCsv(
      `name,code,tags\nGym,1111,${tags.join(';')}\nGym,2222,work`,
    );

    expect(places).toMatchObject([{ tags }, { tags: ['work'] }]);
  });

  it('copies the pin and reminder settings to the second place', async () => {
    const settings = { lat: 59, lng: 18, isCodeShownOnArrival: false };

    const places = await importCsv('name,code,notes\nMaple Court,1111,Ring', {
      places: [buildPlace({ ...settings, notes: 'a'.repeat(500) })],
    });

    expect(places[1]).toMatchObject({ ...settings, notes: 'Ring' });
  });

  it.each([
    ['Flat 12', 'Flat 12'],
    ['Flat 1', 'Flat 12\nFlat 1'],
  ])('merges the notes "Flat 12" and %j into %j', async (notes, expected) => {
    const places = await importCsv(
      `name,code,notes\nGym,1111,Flat 12\nGym,2222,${notes}`,
    );

    expect(places).toMatchObject([{ notes: expected }]);
  });

  it('adds details to a saved place and keeps its own', async () => {
    const places = await importCsv(
      'name,code,category,tags,notes\nMaple Court,1111,gym,work,Ring twice',
      {
        places: [
          buildPlace({
            category: 'home',
            tags: ['family'],
            notes: 'Third floor',
          }),
        ],
      },
    );

    expect(places).toMatchObject([
      {
        category: 'home',
        tags: ['family', 'work'],
        notes: 'Third floor\nRing twice',
      },
    ]);
  });
});
