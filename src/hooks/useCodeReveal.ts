import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showSuccessToast } from '../components/toast';
import {
  CLIPBOARD_TIMEOUT_MS,
  REVEAL_TIMEOUT_MS,
} from '../constants/durations';
import { useAuthentication } from './useAuthentication';
import { useRevealDeadline } from './useRevealDeadline';
import { useServices } from './useServices';

export interface CodeReveal {
  /** When the codes are masked again; null while they are masked. */
  deadline: number | null;
  isPrompting: boolean;
  /** Returns null while masked. */
  getRevealedValue: (codeId: string) => string | null;
  revealCodes: () => Promise<void>;
  hideCodes: () => void;
  copyCode: (codeId: string) => Promise<void>;
}

/** Reveal and Copy for a group of codes that share one countdown. */
export function useCodeReveal(
  readCodeValue: (codeId: string) => string | undefined,
): CodeReveal {
  const { t } = useTranslation();
  const { clipboard, clock, haptics } = useServices();
  const { authenticateUser, ensureRecentAuthentication } = useAuthentication();
  const [deadline, setDeadline] = useRevealDeadline();
  const [isPrompting, setIsPrompting] = useState(false);

  async function revealCodes(): Promise<void> {
    setIsPrompting(true);
    if (await authenticateUser(t('codes.revealPromptTitle'))) {
      haptics.playFeedback('impact');
      setDeadline(clock.getTime() + REVEAL_TIMEOUT_MS);
    }
    setIsPrompting(false);
  }

  async function copyCode(codeId: string): Promise<void> {
    if (!(await ensureRecentAuthentication(t('codes.copyPromptTitle')))) {
      return;
    }
    const value = readCodeValue(codeId);
    if (value === undefined) {
      showErrorToast(t('codes.copyFailed'));
      return;
    }
    try {
      await clipboard.copySecret(value, CLIPBOARD_TIMEOUT_MS);
      haptics.playFeedback('success');
      showSuccessToast(t('codes.copied'));
    } catch {
      showErrorToast(t('codes.copyFailed'));
    }
  }

  return {
    deadline,
    isPrompting,
    getRevealedValue: codeId =>
      deadline === null ? null : (readCodeValue(codeId) ?? null),
    revealCodes,
    hideCodes: () => setDeadline(null),
    copyCode,
  };
}
