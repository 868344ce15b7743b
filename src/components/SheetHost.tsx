import {
  createContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';
import { PortalProvider } from '@gorhom/portal';

import { useRequiredContext } from '../hooks/useRequiredContext';

const OpenSheetCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);
OpenSheetCountContext.displayName = 'OpenSheetCountContext';

/** Renders sheets, and hides `children` from screen readers behind them. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <OpenSheetCountContext.Provider value={setOpenSheetCount}>
      <PortalProvider>
        <View
          aria-hidden={openSheetCount > 0}
          collapsable={false}
          className='flex-1'>
          {children}
        </View>
      </PortalProvider>
    </OpenSheetCountContext.Provider>
  );
}

export function useOpenSheetRegistration(isOpen: boolean): void {
  const setOpenSheetCount = useRequiredContext(OpenSheetCountContext);
  useEffect(() => {
    if (isOpen) {
      setOpenSheetCount(count => count + 1);
      return () => setOpenSheetCount(count => count - 1);
    }
  }, [isOpen, setOpenSheetCount]);
}
