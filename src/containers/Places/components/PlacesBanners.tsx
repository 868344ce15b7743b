import type { ReactNode } from 'react';

import { ReminderWarningBanner } from '../../Reminders/ReminderWarningBanner';
import { SyncStatusBanner } from '../../Sync/SyncStatusBanner';
import { DamagedRecordsBanner } from './DamagedRecordsBanner';

/** Each banner renders only when it applies. The most urgent comes first. */
export function PlacesBanners(): ReactNode {
  return (
    <>
      <DamagedRecordsBanner />
      <ReminderWarningBanner />
      <SyncStatusBanner />
    </>
  );
}
