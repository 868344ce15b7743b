import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../../components/toast';
import { buildGuestPassLink } from '../../../core/passes/buildGuestPassLink';
import { useAuthentication } from '../../../hooks/useAuthentication';
import { useFormatter } from '../../../hooks/useFormatter';
import { useRuntime } from '../../../hooks/useRuntime';
import { useServices } from '../../../hooks/useServices';
import { formatPassExpiry } from '../formatPassExpiry';

/** Each function opens the share sheet with a pass's link, and never rejects. */
interface PassSharing {
  /** The caller has authenticated the user. */
  sharePass: (passId: string) => Promise<void>;
  /** Prompts when the last successful prompt is over 60 s old. */
  resharePass: (passId: string) => Promise<void>;
}

export function usePassSharing(): PassSharing {
  const { t } = useTranslation();
  const { config, shareSheet } = useServices();
  const { vault } = useRuntime();
  const { ensureRecentAuthentication } = useAuthentication();
  const formatter = useFormatter();

  async function sharePass(passId: string): Promise<void> {
    const pass = vault.getRecord('guestPass', passId);
    if (pass === undefined) {
      return;
    }
    const message = t('passes.message', {
      expiry: formatPassExpiry(formatter, Date.parse(pass.expiresAt)),
      link: buildGuestPassLink(config.storeUrl, pass),
    });
    await shareSheet
      .shareText(message)
      .catch(() => showErrorToast(t('passes.shareFailed')));
  }

  async function resharePass(passId: string): Promise<void> {
    if (await ensureRecentAuthentication(t('passes.sharePromptTitle'))) {
      await sharePass(passId);
    }
  }

  return { sharePass, resharePass };
}
