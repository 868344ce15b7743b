import {
  createContext,
  useEffect,
  useId,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../hooks/useBackButton';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { TRANSITION_TIMING } from '../styles/motion';
import { useOpenSheetRegistration } from './SheetHost';
import { hideToast } from './toast';

export const IsInsideSheetContext = createContext(false);

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet; it must clear `isOpen`. */
  onClose: () => void;
}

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

function SheetOverlay({
  isOpen,
  onClose,
  children,
}: PropsWithChildren<SheetProps>): ReactNode {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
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

/**
 * A modal bottom sheet as tall as its content. The content renders in a
 * portal: a screen's contexts do not reach it, and its props arrive one render
 * late, so a text field's state must live in a component inside the sheet.
 */
export function Sheet(props: PropsWithChildren<SheetProps>): ReactNode {
  // A link can open another screen while the sheet is open.
  const isOpen = useIsScreenFocused() && props.isOpen;
  const sheetId = useId();
  /** Increases when a closing sheet reopens; null once it has slid out. */
  const [openCount, setOpenCount] = useState<number | null>(null);
  const isClosing = !isOpen && openCount !== null;

  useBackButton(isOpen, props.onClose);
  useOpenSheetRegistration(isOpen);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      hideToast();
      setOpenCount(count => (count ?? 0) + 1);
      return () => Keyboard.dismiss();
    }
  }, [isOpen]);

  useEffect(() => {
    if (isClosing) {
      const timeout = setTimeout(
        () => setOpenCount(null),
        TRANSITION_TIMING.duration,
      );
      return () => clearTimeout(timeout);
    }
  }, [isClosing]);

  if (openCount === null) {
    return null;
  }
  return (
    <Portal>
      <SheetOverlay
        key={`${sheetId}:${openCount}`}
        {...props}
        isOpen={isOpen}
      />
    </Portal>
  );
}
