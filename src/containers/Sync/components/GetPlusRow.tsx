import type { ReactNode } from 'react';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function GetPlusRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={Sparkles}
      tone='tint'
      title={t('sync.getPlus')}
      onPress={() => navigation.navigate('Upgrade', { hasPendingSave: false })}
    />
  );
}
