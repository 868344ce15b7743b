import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { clsx } from 'clsx';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { TONES } from '../../components/tones';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { useStoreValue } from '../../hooks/useStoreValue';
import { SyncProgressBar } from './components/SyncProgressBar';
import { useIsLongRun } from './hooks/useIsLongRun';
import { useSyncStatus } from './hooks/useSyncStatus';

/** Appears for a long run or after a failure, and stays during a retry. */
export function SyncStatusBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sync } = useRuntime();
  const { failure, progress } = useStoreValue(sync.activity);
  const { phase, label } = useSyncStatus();
  const isLongRun = useIsLongRun(progress);

  if (!isLongRun && (failure === null || phase === 'synced')) {
    return null;
  }
  const isFailed = phase === 'failed';
  const { className, color } = TONES[isFailed ? 'warning' : 'neutral'];

  return (
    <View
      className={clsx(
        'flex-row flex-wrap justify-end overflow-hidden rounded-card',
        className,
      )}>
      <Pressable
        role='button'
        aria-label={label}
        onPress={() => navigation.navigate('Sync')}
        className='min-h-11.5 max-w-full grow flex-row items-center gap-2.5 px-3.5 py-2 active:opacity-60'>
        {progress === null ? (
          <Icon icon={isFailed ? CloudAlert : CloudOff} color={color} />
        ) : (
          <Spinner color={color} />
        )}
        <Text variant='label' color={color} className='shrink'>
          {label}
        </Text>
      </Pressable>
      {failure !== null && failure !== 'offline' && (
        <Button
          label={t('sync.retry')}
          accessibilityLabel={t('sync.retryLabel')}
          variant='plain'
          size='medium'
          isDisabled={progress !== null}
          onPress={() => sync.runSync()}
        />
      )}
      {progress && <SyncProgressBar percent={progress.percent} />}
    </View>
  );
}
