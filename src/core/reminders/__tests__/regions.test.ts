import { buildPin, buildPlace } from '../../../../test/support/buildPlace';
import { getRuntime } from '../../../../test/support/createTestPhone';
import {
  buildHome,
  buildPlaceSeries,
  createMonitoringPhone,
  dropExitEvents,
  listNotificationBodies,
  listRegionIds,
  movePhone,
} from '../../../../test/support/reminderActions';
import { runPendingTasks } from '../../../../test/support/runPendingTasks';
import { deletePlace } from '../../places/deletePlace';
import { updatePlace } from '../../places/updatePlace';

it('registers a place’s circle with no name or code', async () => {
  const phone = await createMonitoringPhone([
    buildHome({ lat: 51.6, lng: -0.2, radiusM: 150 }),
  ]);

  expect(phone.geofencing.regions.getValue()).toEqual([
    { id: 'home', lat: 51.6, lng: -0.2, radiusM: 150 },
  ]);
});

it.each([
  ['no pin', { lat: null, lng: null }],
  ['its reminder off', { reminderOn: false }],
  ['no code', { codes: [] }],
  [
    'only expired codes',
    { codes: [{ value: '1', expiresAt: '2027-01-01T00:00:00Z' }] },
  ],
])('registers no region for a place with %s', async (_, fields) => {
  const phone = await createMonitoringPhone([buildHome(fields)]);

  expect(listRegionIds(phone)).toEqual([]);
});

it('applies an edit without waiting for a fix', async () => {
  const phone = await createMonitoringPhone();
  phone.location.getFixDelayMs = () => 30_000;

  updatePlace(getRuntime(phone).vault, 'home', { radiusM: 300 });
  await runPendingTasks();

  expect(phone.geofencing.regions.getValue()).toMatchObject([{ radiusM: 300 }]);
});

it('registers only the region that an edit changed', async () => {
  const phone = await createMonitoringPhone(buildPlaceSeries(3, 1000));
  const addRegions = jest.spyOn(phone.geofencing, 'addRegions');

  updatePlace(getRuntime(phone).vault, 'place-2', { radiusM: 300 });
  await runPendingTasks();

  expect(addRegions.mock.calls).toMatchObject([[[{ id: 'place-2' }]]]);
});

it('removes the region of a deleted place', async () => {
  const phone = await createMonitoringPhone(buildPlaceSeries(2, 1000));

  deletePlace(getRuntime(phone).vault, 'place-1');
  await runPendingTasks();

  expect(listRegionIds(phone)).toEqual(['place-2']);
});

it('publishes background fixes while a pinned place has no reminder', async () => {
  const phone = await createMonitoringPhone([buildHome({ reminderOn: false })]);
  await movePhone(phone, 600);
  phone.appLifecycle.terminateProcess();

  await movePhone(phone, 1200);

  expect(getRuntime(phone).position.getValue()).toMatchObject(buildPin(1200));
});

it('requests no fix while no place has a pin', async () => {
  const phone = await createMonitoringPhone([buildPlace()]);

  await movePhone(phone, 1200);

  expect(getRuntime(phone).position.getValue()).toBeNull();
});

describe('25 places, 1 km apart', () => {
  const PLACES = buildPlaceSeries(25, 1000);

  it('registers the 20 nearest', async () => {
    const phone = await createMonitoringPhone([...PLACES].reverse());

    expect(new Set(listRegionIds(phone))).toEqual(
      new Set(PLACES.slice(0, 20).map(({ id }) => id)),
    );
  });

  it('registers the farthest place on the way to it', async () => {
    const phone = await createMonitoringPhone(PLACES);

    await movePhone(phone, 24_500);

    expect(listRegionIds(phone)).toHaveLength(20);
    expect(listRegionIds(phone)).toContain('place-25');
  });

  it('registers a distant place whose pin is moved near', async () => {
    const phone = await createMonitoringPhone(PLACES);

    updatePlace(getRuntime(phone).vault, 'place-25', buildPin(500));
    await runPendingTasks();

    expect(listRegionIds(phone)).toContain('place-25');
  });

  it.each([
    [{ notes: 'Third floor' }, 0],
    [{ radiusM: 300 }, 1],
  ])('after the edit %j requests %d fixes', async (changes, fixCount) => {
    const phone = await createMonitoringPhone(PLACES);
    const getFreshFix = jest.spyOn(phone.geofencing, 'getFreshFix');

    updatePlace(getRuntime(phone).vault, 'place-25', changes);
    await runPendingTasks();

    expect(getFreshFix).toHaveBeenCalledTimes(fixCount);
  });

  it('alerts when movement starts the process inside an unregistered place', async () => {
    const phone = await createMonitoringPhone(PLACES);
    phone.appLifecycle.terminateProcess();

    await movePhone(phone, 25_000);

    expect(listNotificationBodies(phone)).toEqual(['Place 25: 4821']);
    expect(phone.notifications.alertCount).toBe(1);
  });

  it('infers no entry from a fix that is accurate to 1 km', async () => {
    const phone = await createMonitoringPhone(PLACES);
    phone.location.accuracyM.setValue(1000);

    await movePhone(phone, 25_000);

    expect(listNotificationBodies(phone)).toEqual([]);
  });

  it('keeps the registered regions at a launch without a fix', async () => {
    const phone = await createMonitoringPhone(PLACES);
    await movePhone(phone, 24_500);
    jest.spyOn(phone.geofencing, 'getFreshFix').mockResolvedValue(null);

    phone.appLifecycle.relaunchApp();
    await runPendingTasks();

    expect(listRegionIds(phone)).toContain('place-25');
  });

  it('removes the notification of a place that it unregisters', async () => {
    const phone = await createMonitoringPhone(PLACES);
    dropExitEvents(phone);
    await movePhone(phone, 1000);

    await movePhone(phone, 25_000);

    expect(listNotificationBodies(phone)).toEqual(['Place 25: 4821']);
  });
});

describe('25 places, 50 m apart', () => {
  const PLACES = buildPlaceSeries(25, 50);

  it('registers boundaries that end at the nearest omitted place', async () => {
    const phone = await createMonitoringPhone(PLACES);

    expect(phone.geofencing.regions.getValue().slice(17)).toMatchObject([
      { id: 'place-18' },
      { id: 'boundary:0', ...buildPin(0), radiusM: expect.closeTo(638, -1) },
      { id: 'boundary:1', ...buildPin(0), radiusM: expect.closeTo(850, -1) },
    ]);
  });

  it('reaches an omitted place through the boundaries alone', async () => {
    const phone = await createMonitoringPhone([
      ...PLACES,
      buildHome(buildPin(-1500)),
    ]);
    phone.geofencing.delivery.getDelayMs = ({ type }) =>
      type === 'significantChange' ? null : 0;
    await movePhone(phone, -200);

    await movePhone(phone, -1500);

    expect(listNotificationBodies(phone)).toEqual(['Maple Court: 4821']);
  });

  it('ranks a wide region by its edge', async () => {
    const phone = await createMonitoringPhone([
      ...PLACES,
      buildHome({ ...buildPin(-1200), radiusM: 500 }),
    ]);

    expect(listRegionIds(phone)).toContain('home');
  });
});
