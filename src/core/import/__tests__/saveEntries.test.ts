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
