import { useState, type ReactNode, type RefObject } from 'react';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import {
  FULL_KEYBOARD_TYPES,
  PRIVATE_INPUT_PROPS,
} from '../../../components/privateInput';
import { ScreenIntro } from '../../../components/ScreenIntro';
import { TextField } from '../../../components/TextField';
import { showSuccessToast } from '../../../components/toast';
import { parseSyncKey } from '../../../core/sync/syncKey';
import { enableSyncWithSecret } from '../../../core/sync/syncSetup';
import { useAuthentication } from '../../../hooks/useAuthentication';
import { useRuntime } from '../../../hooks/useRuntime';
import { useServices } from '../../../hooks/useServices';

interface SyncKeyFormProps {
  draftRef: RefObject<string>;
  onDone: () => void;
}

export function SyncKeyForm({ draftRef, onDone }: SyncKeyFormProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const runtime = useRuntime();
  const { authenticateUser } = useAuthentication();
  const [text, setText] = useState(draftRef.current);
  const [error, setError] = useState<string>();
  const { data: hasSecret } = useQuery({
    queryKey: ['hasSyncSecret'],
    queryFn: async () =>
      (await services.syncedKeychain.readSyncSecret()) !== null,
  });

  function changeText(newText: string): void {
    draftRef.current = newText;
    setText(newText);
    setError(undefined);
  }

  async function submitKey(): Promise<void> {
    const key = parseSyncKey(services.cryptography, text);
    if ('error' in key) {
      setError(t(`sync.join.errors.${key.error}`));
      return;
    }
    // The key's holder receives every code, so this must not bypass Reveal.
    if (await authenticateUser(t('sync.join.submit'))) {
      await enableSyncWithSecret(services, runtime, key.secret);
      onDone();
      showSuccessToast(t('sync.join.done'));
    }
  }

  const submission = useMutation({
    mutationFn: submitKey,
    onError: () => setError(t('sync.enableFailed')),
  });

  return (
    <>
      <ScreenIntro
        title={t('sync.join.title')}
        message={t('sync.join.message')}
      />
      <TextField
        {...PRIVATE_INPUT_PROPS}
        label={t('sync.join.label')}
        placeholder={t('sync.join.placeholder')}
        value={text}
        error={error}
        isMonospace
        multiline
        autoCapitalize='characters'
        keyboardType={FULL_KEYBOARD_TYPES[services.config.platform]}
        returnKeyType='done'
        submitBehavior='blurAndSubmit'
        onChangeText={changeText}
        onSubmitEditing={() => submission.mutate()}
      />
      {hasSecret && (
        <Banner
          tone='neutral'
          title={t('sync.join.replaceTitle')}
          message={t('sync.join.replaceMessage')}
        />
      )}
      <Button
        label={t('sync.join.submit')}
        isLoading={submission.isPending}
        onPress={submission.mutate}
      />
      <Button label={t('common.cancel')} variant='secondary' onPress={onDone} />
    </>
  );
}
