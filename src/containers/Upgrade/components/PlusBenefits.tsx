import type { ReactNode } from 'react';
import Heart from 'lucide-react-native/icons/heart';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';

const BENEFITS = [
  { name: 'codes', icon: InfinityIcon },
  { name: 'sync', icon: RefreshCw },
  { name: 'noAds', icon: Heart },
] as const;

export function PlusBenefits(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      {BENEFITS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          tone='tint'
          title={t(`upgrade.benefits.${name}.title`)}
          subtitle={t(`upgrade.benefits.${name}.subtitle`)}
        />
      ))}
    </Card>
  );
}
