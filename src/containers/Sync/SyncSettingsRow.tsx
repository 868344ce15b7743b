import type { ReactNode } from 'react';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSettings } from '../../hooks/useSettings';
import { GetPlusRow } from './components/GetPlusRow';
import { SyncSwitchRow } from './components/SyncSwitchRow';

export function SyncSettingsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isPlus } = useSettings();

  return (
    <Card>
      <SyncSwitchRow />
      {isPlus ? (
        <ListRow
          icon={KeyRound}
          title={t('sync.devices')}
          onPress={() => navigation.navigate('Sync')}
        />
      ) : (
        <GetPlusRow />
      )}
    </Card>
  );
}
