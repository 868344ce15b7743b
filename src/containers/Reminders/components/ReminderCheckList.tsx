import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { listPlaceStatuses } from '../../../core/reminders/listPlaceStatuses';
import { canMonitorRegions } from '../../../core/reminders/preconditions';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { usePlaces } from '../../../reducers/PlacesProvider';
import type { RegionReport } from '../hooks/useRegionReport';
import type { ReminderDiagnosis } from '../hooks/useReminderDiagnosis';
import { DiagnosisBanner } from './DiagnosisBanner';
import { PlaceStatusHeading } from './PlaceStatusHeading';
import { PlaceStatusRow } from './PlaceStatusRow';
import { PreconditionCard } from './PreconditionCard';

interface ReminderCheckListProps extends RegionReport {
  diagnosis: ReminderDiagnosis;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingBottom: 16 },
});

function NoPlacesCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card className='mt-1'>
      <ListRow
        icon={MapPinPlus}
        tone='tint'
        title={t('reminders.check.emptyTitle')}
        subtitle={t('reminders.check.emptyMessage')}
        onPress={() => navigation.navigate('AddPlace')}
      />
    </Card>
  );
}

export function ReminderCheckList({
  diagnosis,
  regionIds,
  historyByPlaceId,
}: ReminderCheckListProps): ReactNode {
  const places = usePlaces();
  const now = useCurrentTime();
  const canMonitor = canMonitorRegions(diagnosis.preconditions);
  const rows = useMemo(
    () => listPlaceStatuses(places, canMonitor ? regionIds : [], now),
    [canMonitor, now, places, regionIds],
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.place.id}
      renderItem={({ item, index }) => (
        <PlaceStatusRow
          {...item}
          lastReminderAt={
            historyByPlaceId.get(item.place.id)?.lastReminderAt ?? null
          }
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View className='gap-3 pb-2 pt-1'>
          <DiagnosisBanner {...diagnosis} />
          <PreconditionCard preconditions={diagnosis.preconditions} />
          {rows.length > 0 && (
            <PlaceStatusHeading rows={rows} canMonitor={canMonitor} />
          )}
        </View>
      }
      ListEmptyComponent={<NoPlacesCard />}
    />
  );
}
