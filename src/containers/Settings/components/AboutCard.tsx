import type { ReactNode } from 'react';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Spinner } from '../../../components/Spinner';
import { showErrorToast } from '../../../components/toast';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { usePurchaseRestore } from '../../../hooks/usePurchaseRestore';
import { useSettings } from '../../../hooks/useSettings';

export function AboutCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isPlus } = useSettings();
  const { isRestoring, restorePurchase } = usePurchaseRestore(failure =>
    showErrorToast(t(`settings.restoreFailures.${failure}`)),
  );

  return (
    <Card>
      <ListRow
        icon={Sparkles}
        tone='tint'
        title={t('settings.plus')}
        subtitle={isPlus ? undefined : t('settings.plusOffer')}
        badge={
          isPlus
            ? { label: t('settings.plusOwned'), tone: 'success' }
            : undefined
        }
        onPress={() =>
          navigation.navigate('Upgrade', { hasPendingSave: false })
        }
      />
      <ListRow
        icon={ReceiptText}
        title={t('upgrade.restore')}
        subtitle={isRestoring ? t('upgrade.waiting') : undefined}
        trailing={isRestoring && <Spinner />}
        onPress={() => !isRestoring && restorePurchase()}
      />
      <ListRow
        icon={ShieldCheck}
        title={t('privacy.title')}
        subtitle={t('settings.privacySubtitle')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </Card>
  );
}
