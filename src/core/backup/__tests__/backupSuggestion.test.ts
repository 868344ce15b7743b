import { buildPlace } from '../../../../test/support/buildPlace';
import {
  createUnlockedPhone,
  getRuntime,
} from '../../../../test/support/createTestPhone';
import { DEFAULT_SETTINGS } from '../../../models/settings';
import { isBackupSuggested } from '../backupSuggestion';

describe('isBackupSuggested, for a change on 8 January at 09:41', () => {
  it.each([
    [true, {}],
    [false, { syncOn: true }],
    [true, { lastBackupAt: '2027-01-08T09:40:00.000Z' }],
    [false, { lastBackupAt: '2027-01-08T09:41:00.000Z' }],
    [false, { backupSuggestionDismissedAt: '2026-12-10T09:41:00.000Z' }],
    [true, { backupSuggestionDismissedAt: '2026-12-08T09:41:00.000Z' }],
    [true, { lastBackupAt: '2037-01-08T09:41:00.000Z' }],
    [true, { backupSuggestionDismissedAt: '2037-01-08T09:41:00.000Z' }],
  ])('is %s with the settings %j', async (expected, settings) => {
    const { vault } = getRuntime(
      await createUnlockedPhone({ places: [buildPlace()] }),
    );

    expect(
      isBackupSuggested(
        vault,
        { ...DEFAULT_SETTINGS, ...settings },
        Date.now(),
      ),
    ).toBe(expected);
  });
});

describe('isBackupSuggested, for a change under a clock that was a year fast', () => {
  const NOW = '2026-01-08T09:41:00.000Z';

  it.each([
    [true, {}],
    [false, { lastBackupAt: NOW }],
    [false, { backupSuggestionDismissedAt: NOW }],
  ])('is %s with the settings %j', async (expected, settings) => {
    const { vault } = getRuntime(
      await createUnlockedPhone({ places: [buildPlace()] }),
    );

    expect(
      isBackupSuggested(
        vault,
        { ...DEFAULT_SETTINGS, ...settings },
        Date.parse(NOW),
      ),
    ).toBe(expected);
  });
});
