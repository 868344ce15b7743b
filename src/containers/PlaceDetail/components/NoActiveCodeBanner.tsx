import type { ReactNode } from 'react';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { CodeReveal } from '../../../hooks/useCodeReveal';
import type { PlaceSummary } from '../../../models/placeSummary';

interface NoActiveCodeBannerProps {
  place: PlaceSummary;
  reveal: CodeReveal;
}

/** Replaces the code card of a place whose codes are absent or all expired. */
export function NoActiveCodeBanner({
  place,
  reveal,
}: NoActiveCodeBannerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function editCodes(): void {
    navigation.navigate('EditPlace', { placeId: place.id, section: 'codes' });
  }

  if (place.codes.length === 0) {
    return (
      <Banner
        tone='tint'
        icon={KeyRound}
        title={t('placeDetail.noCodes.title')}
        actions={[
          { label: t('placeDetail.noCodes.action'), onPress: editCodes },
        ]}
      />
    );
  }
  return (
    <Banner
      icon={CalendarX}
      title={t('placeDetail.allExpired.title')}
      message={t('placeDetail.allExpired.message')}
      actions={[
        { label: t('placeDetail.allExpired.action'), onPress: editCodes },
        reveal.deadline === null
          ? { label: t('codes.reveal'), onPress: reveal.revealCodes }
          : { label: t('codes.hide'), onPress: reveal.hideCodes },
      ]}
    />
  );
}
