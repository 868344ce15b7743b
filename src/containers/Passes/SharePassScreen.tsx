import type { ReactNode } from 'react';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { MissingPlace } from '../../components/MissingPlace';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { isExpired } from '../../core/places/expiry';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import type { ScreenProps } from '../../models/routes';
import { usePlace } from '../../reducers/PlacesProvider';
import { NoCodeToShare } from './components/NoCodeToShare';
import { PassFields } from './components/PassFields';
import { PlacePasses } from './components/PlacePasses';
import { usePassForm } from './hooks/usePassForm';

export default function SharePassScreen({
  navigation,
  route,
}: ScreenProps<'SharePass'>): ReactNode {
  const { t } = useTranslation();
  const { placeId } = route.params;
  const place = usePlace(placeId);
  const now = useCurrentTime();
  const form = usePassForm(placeId);
  const canShare = place?.codes.some(code => !isExpired(code, now));

  return (
    <Screen>
      <ScreenHeader
        title={t('passes.share.title')}
        onBack={navigation.goBack}
      />
      <ScreenScrollView>
        {place ? (
          <>
            {canShare ? (
              <PassFields place={place} form={form} now={now} />
            ) : (
              <NoCodeToShare placeId={placeId} />
            )}
            <PlacePasses placeId={placeId} />
          </>
        ) : (
          <MissingPlace />
        )}
      </ScreenScrollView>
      {canShare && (
        <ScreenFooter>
          <FieldError message={form.failureMessage} />
          <Button
            label={t('passes.share.submit')}
            icon={Share}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
