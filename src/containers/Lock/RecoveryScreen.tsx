import { useState, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { showErrorToast } from '../../components/toast';
import { startOver } from '../../core/startOver';
import { useBackButton } from '../../hooks/useBackButton';
import { useRuntime } from '../../hooks/useRuntime';
import { useServices } from '../../hooks/useServices';
import { useLock } from '../../reducers/LockProvider';
import type { RecoveryFailure } from '../../reducers/lockReducer';
import { useTheme } from '../../reducers/ThemeProvider';
import KeyLossRestoreScreen from '../Backup/KeyLossRestoreScreen';

/** Shown when the database is corrupt, or its key cannot be read. */
export default function RecoveryScreen({
  failure,
}: {
  failure: RecoveryFailure;
}): ReactNode {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const runtime = useRuntime();
  const { backButton } = useServices();
  const { status, unlockApp } = useLock();
  const [choice, setChoice] = useState<'restore' | 'startOver' | null>(null);
  const reset = useMutation({
    mutationFn: () => startOver(runtime),
    onSuccess: unlockApp,
    onError: () => showErrorToast(t('lock.recovery.startOverFailed')),
  });

  useBackButton(choice === null, () => backButton.exitApp());

  if (choice === 'restore') {
    return <KeyLossRestoreScreen onClose={() => setChoice(null)} />;
  }
  return (
    <Screen>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ScreenScrollView>
        <EmptyState
          icon={failure === 'unavailable' ? KeyRound : TriangleAlert}
          title={t('lock.recovery.title')}
          message={t(`lock.recovery.messages.${failure}`)}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('common.tryAgain')}
          isLoading={status === 'prompting'}
          onPress={unlockApp}
        />
        <Button
          label={t('lock.recovery.restoreBackup')}
          variant='secondary'
          onPress={() => setChoice('restore')}
        />
        <Button
          label={t('lock.recovery.startOver')}
          variant='dangerPlain'
          size='medium'
          onPress={() => setChoice('startOver')}
        />
      </ScreenFooter>
      <ConfirmationSheet
        isOpen={choice === 'startOver'}
        isDestructive
        isLoading={reset.isPending}
        icon={RotateCcw}
        title={t('lock.recovery.startOverTitle')}
        message={t('lock.recovery.startOverMessage')}
        confirmLabel={t('lock.recovery.startOver')}
        cancelLabel={t('common.cancel')}
        onConfirm={reset.mutate}
        onClose={() => setChoice(null)}
      />
    </Screen>
  );
}
