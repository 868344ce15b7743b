import { useEffect, useState } from 'react';
import {
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';

import { useServices } from '../hooks/useServices';
import type { RootStackParamList } from '../models/routes';
import { useLock } from '../reducers/LockProvider';
import { resolveLink, type LinkTarget } from './resolveLink';

/** Opens links and tapped notifications, holding the latest until unlock. */
export function useIncomingLinks(
  navigation: NavigationContainerRef<RootStackParamList>,
  isNavigationReady: boolean,
): void {
  const { links, notifications } = useServices();
  const canNavigate = useLock().status === 'unlocked' && isNavigationReady;
  const [target, setTarget] = useState<LinkTarget | null>(null);

  useEffect(() => links.onUrl(url => setTarget(resolveLink(url))), [links]);

  useEffect(
    () => notifications.onPress(url => setTarget(resolveLink(url))),
    [notifications],
  );

  useEffect(() => {
    if (target === null || !canNavigate) {
      return;
    }
    // A push keeps an open form underneath. Both actions mount a new, masked
    // screen.
    const createAction =
      navigation.getCurrentRoute()?.name === target.name
        ? StackActions.replace
        : StackActions.push;
    navigation.dispatch(createAction(target.name, target.params));
    setTarget(null);
  }, [canNavigate, navigation, target]);
}
