import { useRef, type ReactNode } from 'react';

import { Sheet, type SheetProps } from '../../../components/Sheet';
import { SyncKeyForm } from './SyncKeyForm';

/** Keeps a partly typed key when the sheet is dismissed by accident. */
export function SyncKeySheet({ isOpen, onClose }: SheetProps): ReactNode {
  const draftRef = useRef('');

  function clearAndClose(): void {
    draftRef.current = '';
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SyncKeyForm draftRef={draftRef} onDone={clearAndClose} />
    </Sheet>
  );
}
