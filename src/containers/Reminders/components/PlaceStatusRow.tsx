import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardSegment,
  type CardSegmentProps,
} from '../../../components/CardSegment';
import { ListRow } from '../../../components/ListRow';
import type { Tone } from '../../../components/tones';
import type {
  PlaceStatus,
  RegionStatus,
} from '../../../core/reminders/listPlaceStatuses';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatter } from '../../../hooks/useFormatter';

const STATUS_TONES: Partial<Record<RegionStatus, Tone>> = {
  registered: 'success',
  unregistered: 'warning',
  expired: 'danger',
};

interface PlaceStatusRowProps extends PlaceStatus, CardSegmentProps {
  lastReminderAt: number | null;
}

export function PlaceStatusRow({
  place,
  status,
  lastReminderAt,
  isFirst,
  isLast,
}: PlaceStatusRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();

  function formatSubtitle(): string | undefined {
    if (lastReminderAt !== null) {
      const time = formatter.formatDateTime(lastReminderAt);
      return t('reminders.check.lastReminder', { time });
    }
    return status === 'registered'
      ? t('reminders.check.noReminderYet')
      : undefined;
  }

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={place.name}
        subtitle={formatSubtitle()}
        badge={{
          label: t(`reminders.statuses.${status}`),
          tone: STATUS_TONES[status],
        }}
        onPress={() =>
          navigation.navigate('PlaceDetail', { placeId: place.id })
        }
      />
    </CardSegment>
  );
}
