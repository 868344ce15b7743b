import type { Unsubscribe } from './Unsubscribe';

/** Android's back button or gesture. It never fires on iOS. */
export interface BackButton {
  /** Only the most recently added handler receives a press. */
  interceptPress(handler: () => void): Unsubscribe;
  exitApp(): void;
}
