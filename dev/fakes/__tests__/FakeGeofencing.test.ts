import { buildPin } from '../../../test/support/buildPlace';
import { createFakeSystem } from '../createFakePhone';
import { FakeDisk } from '../FakeDisk';
import { FakeGeofencing } from '../FakeGeofencing';
import { FakeLocation } from '../FakeLocation';

async function startGeofencing() {
  const system = createFakeSystem(new FakeDisk());
  system.permissions.grantReminderPermissions();
  const location = new FakeLocation(system);
  const geofencing = new FakeGeofencing(system, location);
  const eventTypes = [];
  geofencing.setEventHandler(async ({ type }) => {
    eventTypes.push(type);
  });
  await geofencing.startMonitoring();
  await geofencing.getFreshFix();
  return { eventTypes, geofencing, position: location.position };
}

it('refuses a 21st region', async () => {
  const { geofencing } = await startGeofencing();
  const regions = Array.from({ length: 21 }, (_, index) => ({
    id: String(index),
    radiusM: 100,
    ...buildPin(0),
  }));

  await expect(geofencing.addRegions(regions)).rejects.toThrow(
    'Too many regions: expected at most 20, got 21',
  );
});

it.each([
  [890, []],
  [910, ['significantChange']],
])(
  'at %d m, after a fix at 400 m, reports %j',
  async (northM, expectedTypes) => {
    const { eventTypes, geofencing, position } = await startGeofencing();
    position.setValue(buildPin(400));
    await geofencing.getFreshFix();

    position.setValue(buildPin(northM));

    expect(eventTypes).toEqual(expectedTypes);
  },
);

it('reports one significant change per minimum interval', async () => {
  const { eventTypes, geofencing, position } = await startGeofencing();
  geofencing.minSignificantChangeIntervalMs = 300_000;

  position.setValue(buildPin(1000));
  position.setValue(buildPin(2000));

  expect(eventTypes).toEqual(['significantChange']);
});
