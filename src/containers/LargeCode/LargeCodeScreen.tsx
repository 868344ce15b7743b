import { useEffect, useState, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CountdownRing } from '../../components/CountdownRing';
import { IconButton } from '../../components/IconButton';
import { OptionalContent } from '../../components/OptionalContent';
import { Rings } from '../../components/Rings';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Text } from '../../components/Text';
import { isExpired } from '../../core/places/expiry';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRevealDeadline } from '../../hooks/useRevealDeadline';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../models/routes';
import { usePlace } from '../../reducers/PlacesProvider';
import { LargeCodeValue } from './components/LargeCodeValue';
import { PageDots } from './components/PageDots';

/** Shows revealed codes at full width, and closes when they are masked. */
export default function LargeCodeScreen({
  navigation,
  route,
}: ScreenProps<'LargeCode'>): ReactNode {
  const { t } = useTranslation();
  const { display } = useServices();
  const isFocused = useIsFocused();
  const now = useCurrentTime();
  const place = usePlace(route.params.placeId);
  const [deadline] = useRevealDeadline(route.params.revealDeadline);
  const [stepCount, setStepCount] = useState(0);
  const codes = place?.codes.filter(code => !isExpired(code, now)) ?? [];
  const isRevealed = deadline !== null && codes.length > 0;

  useEffect(() => {
    display.setKeepAwake(isRevealed);
    return () => display.setKeepAwake(false);
  }, [display, isRevealed]);

  useEffect(() => {
    if (isFocused && !isRevealed) {
      navigation.goBack();
    }
  }, [isFocused, isRevealed, navigation]);

  if (!isRevealed) {
    return <Screen fill='tint' />;
  }
  const codeIndex = stepCount % codes.length;
  const labels = codes.map(code => code.label || t('codes.defaultLabel'));

  return (
    <Screen fill='tint'>
      {isFocused && <StatusBar barStyle='dark-content' />}
      <Rings ringCount={8} innerRadius={120} radiusStep={60} />
      <View className='min-h-14 flex-row items-center justify-between pl-1 pr-4'>
        <IconButton
          icon={X}
          iconSize={24}
          label={t('common.close')}
          variant='plainOnTint'
          onPress={navigation.goBack}
        />
        <CountdownRing deadline={deadline} />
      </View>
      <ScreenScrollView>
        <View className='grow justify-center gap-1'>
          <OptionalContent>
            <Text
              variant='overline'
              color='black'
              className='text-center opacity-75'>
              {place?.name}
            </Text>
          </OptionalContent>
          <Text
            role='heading'
            variant='heading'
            color='black'
            className='text-center'>
            {labels[codeIndex]}
          </Text>
          <LargeCodeValue codeId={codes[codeIndex].id} />
          <PageDots pageCount={codes.length} pageIndex={codeIndex} />
        </View>
      </ScreenScrollView>
      {codes.length > 1 && (
        <ScreenFooter isTransparent>
          <Button
            label={t('codes.next', {
              label: labels[(codeIndex + 1) % codes.length],
            })}
            variant='primaryOnTint'
            onPress={() => setStepCount(stepCount + 1)}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
