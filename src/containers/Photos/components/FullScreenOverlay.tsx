import {
  useEffect,
  useId,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, StatusBar, View } from 'react-native';
import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { useOpenSheetRegistration } from '../../../components/SheetHost';
import { Text } from '../../../components/Text';
import { useBackButton } from '../../../hooks/useBackButton';
import { useBottomPadding } from '../../../hooks/useBottomPadding';
import { useIsScreenFocused } from '../../../hooks/useIsScreenFocused';

interface FullScreenOverlayProps {
  title: string;
  controls: ReactNode;
  /** Hides the overlay from screen readers while a sheet covers it. */
  isCovered?: boolean;
  onClose: () => void;
}

/** A black screen above the navigator, for a photo or the viewfinder. */
export function FullScreenOverlay({
  title,
  controls,
  isCovered = false,
  onClose,
  children,
}: PropsWithChildren<FullScreenOverlayProps>): ReactNode {
  const { t } = useTranslation();
  const overlayId = useId();
  const bottomPadding = useBottomPadding();
  const isVisible = useIsScreenFocused();

  useBackButton(isVisible, onClose);
  useOpenSheetRegistration(isVisible);
  useEffect(() => Keyboard.dismiss(), []);

  if (!isVisible) {
    return null;
  }
  return (
    <Portal>
      <View
        key={overlayId}
        aria-hidden={isCovered}
        collapsable={false}
        onAccessibilityEscape={onClose}
        className='absolute inset-0'>
        <Screen fill='black'>
          <StatusBar barStyle='light-content' />
          <View className='min-h-16 flex-row items-center gap-3 px-4'>
            <IconButton
              icon={X}
              label={t('common.close')}
              variant='secondaryOnBlack'
              onPress={onClose}
            />
            <Text
              role='heading'
              variant='title'
              color='white'
              className='shrink'>
              {title}
            </Text>
          </View>
          <View className='flex-1 overflow-hidden'>{children}</View>
          <View
            className='flex-row items-center justify-center gap-4 pt-4'
            style={bottomPadding}>
            {controls}
          </View>
        </Screen>
      </View>
    </Portal>
  );
}
