import {
  useEffect,
  useId,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';
import { Portal } from '@gorhom/portal';
import { KeyboardController } from 'react-native-keyboard-controller';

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

interface OverlayState {
  /** Increases when a closing sheet reopens, which mounts a new overlay. */
  openCount: number;
  isClosing: boolean;
}

/** Returns null until the keyboard is hidden, and once the sheet has slid out. */
function useOverlayState(isOpen: boolean): OverlayState | null {
  const [state, setState] = useState<OverlayState | null>(null);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    let isCancelled = false;
    hideToast();
    // On Android, a sheet avoids only a keyboard that opens after its mount.
    KeyboardController.dismiss().then(() => {
      if (!isCancelled) {
        setState(previous => ({
          openCount: (previous?.openCount ?? 0) + 1,
          isClosing: false,
        }));
      }
    });
    return () => {
      isCancelled = true;
      Keyboard.dismiss();
      setState(previous => previous && { ...previous, isClosing: true });
    };
  }, [isOpen]);

  useEffect(() => {
    if (state?.isClosing) {
      const { duration } = TRANSITION_TIMING;
      const timeout = setTimeout(() => setState(null), duration);
      return () => clearTimeout(timeout);
    }
  }, [state]);

  return state;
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
  const overlay = useOverlayState(isOpen);

  useBackButton(isOpen, props.onClose);
  useOpenSheetRegistration(isOpen);

  if (overlay === null) {
    return null;
  }
  return (
    <Portal>
      <SheetOverlay
        key={`${sheetId}:${overlay.openCount}`}
        {...props}
        isOpen={isOpen && !overlay.isClosing}
      />
    </Portal>
  );
}
