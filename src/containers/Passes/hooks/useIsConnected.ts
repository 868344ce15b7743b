import { useEffect, useState } from 'react';

import { useServices } from '../../../hooks/useServices';

/** Assumes a connection until the phone reports that it has none. */
export function useIsConnected(): boolean {
  const { network } = useServices();
  const [isConnected, setIsConnected] = useState(true);

  useEffect(() => {
    network.isConnected().then(setIsConnected, () => undefined);
    return network.onConnectionChange(setIsConnected);
  }, [network]);

  return isConnected;
}
