import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../models/routes';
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
        return (
          <View
            aria-busy
            className='flex-1 items-center justify-center gap-3 pb-14'>
            <Spinner size='large' />
            <Text color='muted'>{t('passes.viewer.loading')}</Text>
          </View>
        );
      case 'available':
        return <PassContent pass={pass} />;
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
