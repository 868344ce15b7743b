import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  createPreview,
  type ImportPreview,
} from '../../../core/import/importPreview';
import {
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_ROW_COUNT,
} from '../../../core/import/parseResult';
import { waitUntilUnlocked } from '../../../core/vault/waitUntilUnlocked';
import { useAuthentication } from '../../../hooks/useAuthentication';
import { useRuntime } from '../../../hooks/useRuntime';
import type { ParseResult } from '../../../models/importEntry';

interface ImportSource {
  loadPreview: () => void;
  clearError: () => void;
  isPending: boolean;
  errorMessage: string | undefined;
}

const LIMITS = {
  megabyteCount: MAX_IMPORT_BYTE_COUNT / 1_000_000,
  rowCount: MAX_IMPORT_ROW_COUNT,
};

/** `parseSource` gives null when the user cancels. */
export function useImportSource(
  parseSource: () => Promise<ParseResult | null>,
  onPreview: (preview: ImportPreview) => void,
): ImportSource {
  const { t } = useTranslation();
  const { vault } = useRuntime();
  const { ensureRecentAuthentication } = useAuthentication();

  function describeFailure({
    entries,
    ambiguousLines,
    error,
  }: ParseResult): string | undefined {
    if (error !== undefined) {
      return t(`importing.errors.${error.reason}`, { ...error, ...LIMITS });
    }
    return entries.length + ambiguousLines.length === 0
      ? t('importing.errors.noCodes')
      : undefined;
  }

  async function showPreview(result: ParseResult): Promise<void> {
    await waitUntilUnlocked(vault);
    // Duplicate marks disclose which of 10,000 guesses is a saved code.
    const isAuthorized =
      vault.listRecords('code').length === 0 ||
      (await ensureRecentAuthentication(t('importing.promptTitle')));
    if (isAuthorized) {
      onPreview(createPreview(vault, result));
    }
  }

  const { mutate, reset, isPending, isError, data } = useMutation({
    async mutationFn() {
      const result = await parseSource();
      const failureMessage = result ? describeFailure(result) : undefined;
      if (result !== null && failureMessage === undefined) {
        await showPreview(result);
      }
      return failureMessage;
    },
  });

  return {
    loadPreview: mutate,
    clearError: reset,
    isPending,
    errorMessage: isError ? t('importing.errors.unreadable') : data,
  };
}
