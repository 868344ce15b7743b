import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../models/routes';
import { ExpiryBoundary } from './components/ExpiryBoundary';
import { PassContent } from './components/PassContent';
import { PassFailure } from './components/PassFailure';
import { useViewedPass } from './hooks/useViewedPass';

export default function PassViewerScreen({
  navigation,
  route,
}: ScreenProps<'PassViewer'>): ReactNode {
  const { t } = useTranslation();
  const { pass, reloadPass } = useViewedPass(route.params);

  function renderBody(): ReactNode {
    switch (pass.status) {
      case 'loading':
        return <LoadingState message={t('passes.viewer.loading')} />;
      case 'available':
        return (
          <ExpiryBoundary
            expiresAt={pass.expiresAt}
            fallback={
              <PassFailure status='unavailable' onRetry={reloadPass} />
            }>
            <PassContent pass={pass} />
          </ExpiryBoundary>
        );
      default:
        return <PassFailure status={pass.status} onRetry={reloadPass} />;
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('passes.viewer.title')}
        backIcon='close'
        onBack={navigation.goBack}
      />
      {renderBody()}
    </Screen>
  );
}
