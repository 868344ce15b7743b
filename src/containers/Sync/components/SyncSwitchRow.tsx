import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../../components/SwitchRow';
import { showErrorToast } from '../../../components/toast';
import { enableSyncWithStoredSecret } from '../../../core/sync/syncSetup';
import { useRuntime } from '../../../hooks/useRuntime';
import { useServices } from '../../../hooks/useServices';
import { useSettingsUpdate } from '../../../hooks/useSettings';
import { useSyncAvailability } from '../hooks/useSyncAvailability';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { SyncKeySheet } from './SyncKeySheet';
import { SyncProgressBar } from './SyncProgressBar';
import { SyncSetupSheet } from './SyncSetupSheet';

/** The sync switch, with the status or the reason that it is disabled. */
export function SyncSwitchRow(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const runtime = useRuntime();
  const updateSettings = useSettingsUpdate();
  const status = useSyncStatus();
  const availability = useSyncAvailability();
  const [openSheet, setOpenSheet] = useState<'setup' | 'key' | null>(null);
  const isOn = status.phase !== 'off';
  const subtitles = {
    loading: status.label,
    available: status.label,
    plusRequired: t('sync.unavailable.plus'),
    signedOut: t(`sync.unavailable.${services.config.platform}`),
  };

  async function turnSyncOn(): Promise<void> {
    try {
      if (!(await enableSyncWithStoredSecret(services, runtime))) {
        setOpenSheet('setup');
      }
    } catch {
      showErrorToast(t('sync.enableFailed'));
    }
  }

  function turnSyncOff(): void {
    updateSettings({ syncOn: false });
  }

  return (
    <View>
      <SwitchRow
        icon={RefreshCw}
        tone={status.phase === 'failed' ? 'warning' : 'neutral'}
        title={t('sync.title')}
        subtitle={subtitles[availability]}
        isOn={isOn}
        isDisabled={!isOn && availability !== 'available'}
        onChange={isOn ? turnSyncOff : turnSyncOn}
      />
      {status.phase === 'syncing' && (
        <SyncProgressBar percent={status.progress.percent} />
      )}
      <SyncSetupSheet
        isOpen={openSheet === 'setup'}
        onEnterKey={() => setOpenSheet('key')}
        onClose={() => setOpenSheet(null)}
      />
      <SyncKeySheet
        isOpen={openSheet === 'key'}
        onClose={() => setOpenSheet(null)}
      />
    </View>
  );
}
