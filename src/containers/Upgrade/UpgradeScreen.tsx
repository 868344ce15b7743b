import { useEffect, type ReactNode } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenIntro } from '../../components/ScreenIntro';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useSettings } from '../../hooks/useSettings';
import type { ScreenProps } from '../../models/routes';
import { PlusBenefits } from './components/PlusBenefits';
import { PlusCard } from './components/PlusCard';
import { PurchaseButtons } from './components/PurchaseButtons';
import { usePurchase } from './hooks/usePurchase';

const NOTICE_TONES = {
  unavailable: 'warning',
  pending: 'tint',
  cancelled: 'neutral',
  failed: 'danger',
  nothingToRestore: 'neutral',
} as const;

export default function UpgradeScreen({
  navigation,
  route,
}: ScreenProps<'Upgrade'>): ReactNode {
  const { t } = useTranslation();
  const { isPlus } = useSettings();
  const isFocused = useIsFocused();
  const purchase = usePurchase();
  const { hasPendingSave } = route.params;
  const notice = isPlus ? null : purchase.notice;
  const offerMessage = t(
    hasPendingSave ? 'upgrade.pendingSaveMessage' : 'upgrade.message',
  );

  // The form underneath completes its save when it regains focus.
  useEffect(() => {
    if (isPlus && hasPendingSave && isFocused) {
      navigation.goBack();
    }
  }, [hasPendingSave, isFocused, isPlus, navigation]);

  return (
    <Screen>
      <ScreenHeader backIcon='close' onBack={navigation.goBack} />
      <ScreenScrollView key={notice}>
        {notice && (
          <Banner
            tone={NOTICE_TONES[notice]}
            title={t(`upgrade.notices.${notice}.title`)}
            message={t(`upgrade.notices.${notice}.message`)}
          />
        )}
        <PlusCard />
        <ScreenIntro
          title={t(isPlus ? 'upgrade.ownedTitle' : 'upgrade.title')}
          message={isPlus ? t('upgrade.ownedMessage') : offerMessage}
        />
        <PlusBenefits />
      </ScreenScrollView>
      <ScreenFooter>
        {isPlus ? (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        ) : (
          <PurchaseButtons purchase={purchase} />
        )}
      </ScreenFooter>
    </Screen>
  );
}
