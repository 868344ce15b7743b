import { useEffect, type ReactNode } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenIntro } from '../../components/ScreenIntro';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { MAX_FREE_CODE_COUNT } from '../../constants/limits';
import { useSettings } from '../../hooks/useSettings';
import type { ScreenProps } from '../../models/routes';
import { PlusBenefits } from './components/PlusBenefits';
import { PlusCard } from './components/PlusCard';
import { PurchaseBanner } from './components/PurchaseBanner';
import { PurchaseButtons } from './components/PurchaseButtons';
import { usePurchase } from './hooks/usePurchase';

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
    { codeCount: MAX_FREE_CODE_COUNT },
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
      {/* The key scrolls each new notice into view. */}
      <ScreenScrollView key={notice}>
        {notice && <PurchaseBanner notice={notice} />}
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
