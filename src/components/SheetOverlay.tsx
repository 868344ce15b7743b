import {
  createContext,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomPadding } from '../hooks/useBottomPadding';
import { useToastClearance } from '../hooks/useToastClearance';
import { TRANSITION_TIMING } from '../styles/motion';
import type { SheetProps } from './Sheet';

export const IsInsideSheetContext = createContext(false);

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

function SheetBackdrop({ animatedIndex }: BottomSheetBackdropProps): ReactNode {
  const fade = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  return (
    <Animated.View style={[styles.backdrop, fade]}>
      <View className='flex-1 bg-black/60' />
    </Animated.View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} className='rounded-t-sheet bg-surface' />;
}

function SheetHandle(): ReactNode {
  return (
    <View className='items-center pb-3.5 pt-2.5'>
      <View className='h-1 w-10 rounded-full bg-border' />
    </View>
  );
}

/** The backdrop and the panel of a `Sheet`. It slides in when it mounts. */
export function SheetOverlay({
  isOpen,
  onClose,
  children,
}: PropsWithChildren<SheetProps>): ReactNode {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const handleLayout = useToastClearance(isOpen);
  const sheetRef = useRef<BottomSheet>(null);

  // The content stays as it was while the sheet slides out.
  const [content, setContent] = useState(children);
  if (isOpen && content !== children) {
    setContent(children);
  }

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.forceClose();
    }
  }, [isOpen]);

  return (
    <View
      aria-hidden={!isOpen}
      collapsable={false}
      onAccessibilityEscape={onClose}
      className={clsx('absolute inset-0', !isOpen && 'pointer-events-none')}>
      <Pressable
        role='button'
        aria-label={t('common.dismiss')}
        onPress={() => onClose()}
        className='absolute inset-0'
      />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        enablePanDownToClose
        topInset={top}
        keyboardBlurBehavior='restore'
        animationConfigs={TRANSITION_TIMING}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={isOpen ? onClose : undefined}>
        <BottomSheetScrollView keyboardShouldPersistTaps='handled'>
          <IsInsideSheetContext.Provider value>
            <View
              onLayout={handleLayout}
              className='gap-3 px-4'
              style={{
                ...bottomPadding,
                marginLeft: left,
                marginRight: right,
              }}>
              {content}
            </View>
          </IsInsideSheetContext.Provider>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}
