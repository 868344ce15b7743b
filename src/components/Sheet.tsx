import {
  useEffect,
  useId,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';
import { Portal } from '@gorhom/portal';

import { useBackButton } from '../hooks/useBackButton';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { TRANSITION_TIMING } from '../styles/motion';
import { useOpenSheetRegistration } from './SheetHost';
import { SheetOverlay } from './SheetOverlay';
import { hideToast } from './toast';

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet; it must clear `isOpen`. */
  onClose: () => void;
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
