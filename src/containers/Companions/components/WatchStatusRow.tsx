import { useEffect, type ReactNode } from 'react';
import { useQuery } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { useServices } from '../../../hooks/useServices';

const STATUS_ICONS = {
  checking: { icon: Search, tone: 'neutral' },
  ready: { icon: Check, tone: 'success' },
  notSetUp: { icon: TriangleAlert, tone: 'warning' },
  notPaired: { icon: TriangleAlert, tone: 'warning' },
  failed: { icon: TriangleAlert, tone: 'danger' },
} as const;

export function WatchStatusRow(): ReactNode {
  const { t } = useTranslation();
  const { watch } = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey: ['watchStatus'],
    queryFn: () => watch.getStatus(),
  });
  const status = isError ? 'failed' : (data ?? 'checking');

  useEffect(() => watch.onStatusChange(() => refetch()), [refetch, watch]);

  return (
    <ListRow
      {...STATUS_ICONS[status]}
      title={t(`companions.watch.status.${status}.title`)}
      subtitle={t(`companions.watch.status.${status}.message`)}
      onPress={isError ? refetch : undefined}
    />
  );
}
