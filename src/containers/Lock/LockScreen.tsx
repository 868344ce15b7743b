import type { ReactNode } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { Logo } from '../../components/Logo';
import { OptionalContent } from '../../components/OptionalContent';
import { Rings } from '../../components/Rings';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { Text } from '../../components/Text';
import { useBackButton } from '../../hooks/useBackButton';
import { useServices } from '../../hooks/useServices';
import { useLock } from '../../reducers/LockProvider';
import { LockNotice } from './components/LockNotice';
import { UnlockButton } from './components/UnlockButton';
import { useAutoPrompt } from './hooks/useAutoPrompt';
import { useIsFirstRun } from './hooks/useIsFirstRun';
import { selectLockNotice } from './selectLockNotice';

/** The space above the logo shrinks before the text has to scroll. */
const styles = StyleSheet.create({ logoArea: { flexShrink: 100 } });

export default function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const { backButton } = useServices();
  const isFirstRun = useIsFirstRun();
  const notice = selectLockNotice(useLock(), isFirstRun);

  useAutoPrompt(isFirstRun);
  useBackButton(true, () => backButton.exitApp());

  return (
    <Screen fill='tint'>
      <StatusBar barStyle='dark-content' />
      <View
        style={styles.logoArea}
        className='h-1/2 min-h-36 items-center justify-end pb-9'>
        <View>
          <Rings ringCount={9} innerRadius={84} radiusStep={56} />
          <Logo size={108} />
        </View>
      </View>
      <ScrollView contentContainerClassName='grow gap-3 px-4'>
        <View className='grow items-center gap-0.5'>
          <Text role='heading' variant='brand' color='black'>
            {t('common.appName')}
          </Text>
          <OptionalContent>
            <Text color='black' className='text-center'>
              {t('lock.tagline')}
            </Text>
          </OptionalContent>
        </View>
        {notice && <LockNotice notice={notice} />}
      </ScrollView>
      <ScreenFooter isTransparent>
        <UnlockButton isFirstRun={isFirstRun} />
        <OptionalContent>
          <View className='flex-row items-center justify-center gap-1.5 py-1'>
            <Icon icon={Lock} size={14} color='black' />
            <Text variant='label' color='black' className='shrink'>
              {t('lock.encrypted')}
            </Text>
          </View>
        </OptionalContent>
      </ScreenFooter>
    </Screen>
  );
}
