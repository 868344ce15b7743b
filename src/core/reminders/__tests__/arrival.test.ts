import { buildPin } from '../../../../test/support/buildPlace';
import { getRuntime } from '../../../../test/support/createTestPhone';
import {
  buildHome,
  createMonitoringPhone,
  listNotificationBodies,
  movePhone,
} from '../../../../test/support/reminderActions';
import { runPendingTasks } from '../../../../test/support/runPendingTasks';
import { HOUR_MS } from '../../../constants/durations';
import { deletePlace } from '../../places/deletePlace';

async function getArrivalBodies(fields) {
  const phone = await createMonitoringPhone([buildHome(fields)]);
  await movePhone(phone, 1000);
  return listNotificationBodies(phone);
}

it('posts the name, the code and a link with the app closed', async () => {
  const phone = await createMonitoringPhone();
  phone.appLifecycle.terminateProcess();

  await movePhone(phone, 1000);

  expect(phone.notifications.displayed.getValue()).toMatchObject([
    {
      title: 'You’ve arrived',
      body: 'Maple Court: 4821',
      url: 'doorpin://place/home',
      isSilent: false,
    },
  ]);
});

it('posts nothing outside the radius', async () => {
  const phone = await createMonitoringPhone();

  await movePhone(phone, 890);

  expect(listNotificationBodies(phone)).toEqual([]);
});

it('posts without waiting for a fix', async () => {
  const phone = await createMonitoringPhone();
  phone.location.getFixDelayMs = () => 30_000;
  await movePhone(phone, 600);

  await movePhone(phone, 1000);

  expect(listNotificationBodies(phone)).toEqual(['Maple Court: 4821']);
});

it('posts nothing for a place that is saved at the current position', async () => {
  const phone = await createMonitoringPhone([buildHome(buildPin(0))]);

  expect(listNotificationBodies(phone)).toEqual([]);
});

it('posts nothing when a launch registers the region around the phone', async () => {
  const phone = await createMonitoringPhone([buildHome(buildPin(0))]);
  await phone.geofencing.removeRegions(['home']);

  phone.appLifecycle.relaunchApp();
  await runPendingTasks();

  expect(phone.geofencing.regions.getValue()).toHaveLength(1);
  expect(listNotificationBodies(phone)).toEqual([]);
});

it('posts nothing for a delayed entry of a deleted place', async () => {
  const phone = await createMonitoringPhone();
  phone.geofencing.delivery.getDelayMs = () => 60_000;
  await movePhone(phone, 1000);

  deletePlace(getRuntime(phone).vault, 'home');
  await jest.advanceTimersByTimeAsync(60_000);

  expect(phone.notifications.alertCount).toBe(0);
});

describe('body', () => {
  it('omits the label of a single code', async () => {
    const bodies = await getArrivalBodies({
      codes: [{ label: 'Gate', value: '0070' }],
    });

    expect(bodies).toEqual(['Maple Court: 0070']);
  });

  it('labels several codes in the user’s order', async () => {
    const bodies = await getArrivalBodies({
      codes: [
        { label: 'Gate', value: '07B15', sortIndex: 1 },
        { label: 'Door', value: '4821#', sortIndex: 0 },
        { value: '99', sortIndex: 2 },
      ],
    });

    expect(bodies).toEqual(['Maple Court: Door 4821# · Gate 07B15 · 99']);
  });

  it('keeps markup and placeholders in a name as text', async () => {
    const bodies = await getArrivalBodies({ name: '<b>A&B</b> {{name}}' });

    expect(bodies).toEqual(['<b>A&B</b> {{name}}: 4821']);
  });

  it('keeps a code in keypad order beside a Hebrew name', async () => {
    const bodies = await getArrivalBodies({
      name: 'בית',
      codes: [{ value: '482 190#' }],
    });

    expect(bodies).toEqual(['בית: \u202D482 190#\u202C']);
  });

  it('keeps codes in keypad order beside an Arabic label', async () => {
    const bodies = await getArrivalBodies({
      codes: [{ label: 'باب', value: '48 21' }, { value: '7#' }],
    });

    expect(bodies).toEqual([
      'Maple Court: باب \u202D48 21\u202C · \u202D7#\u202C',
    ]);
  });

  it('asks to unlock when the place hides its code', async () => {
    const phone = await createMonitoringPhone([
      buildHome({ isCodeShownOnArrival: false }),
    ]);

    await movePhone(phone, 1000);

    expect(phone.notifications.displayed.getValue()).toMatchObject([
      {
        title: 'You’ve arrived at Maple Court',
        body: 'Unlock to view the code',
      },
    ]);
  });
});

describe('expiry at fire time', () => {
  const EXPIRING_CODE = { value: '1111', expiresAt: '2027-01-08T10:00:00Z' };

  it('omits a code that expired after registration', async () => {
    const phone = await createMonitoringPhone([
      buildHome({ codes: [EXPIRING_CODE, { label: 'Gate', value: '2222' }] }),
    ]);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    await movePhone(phone, 1000);

    expect(listNotificationBodies(phone)).toEqual(['Maple Court: 2222']);
  });

  it('does not alert when every code expired after registration', async () => {
    const phone = await createMonitoringPhone([
      buildHome({ codes: [EXPIRING_CODE] }),
    ]);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    await movePhone(phone, 1000);

    expect(phone.notifications.alertCount).toBe(0);
  });
});
