import type {NavigationAction} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Linking} from 'react-native';
import {usePlatform} from '../platform/PlatformContext';
import {getDeepLinkAction} from './deepLinks';

/** Opens system links and notification taps. The latest one waits until `canNavigate` is true. */
export function useDeepLinks(
  navigation: {dispatch(action: NavigationAction): void},
  canNavigate: boolean,
): void {
  const {notifications} = usePlatform();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  useEffect(() => {
    function openUrl(url: string | null | undefined): void {
      const action = url && getDeepLinkAction(url);
      if (action) {
        setPendingAction(action);
      }
    }

    async function openInitialUrl(): Promise<void> {
      openUrl((await notifications.getInitialUrl()) ?? (await Linking.getInitialURL()));
    }

    openInitialUrl().catch(error => console.warn('Failed to read the initial URL', error));
    const unsubscribeFromPresses = notifications.subscribeToPresses(openUrl);
    const linkSubscription = Linking.addEventListener('url', ({url}) => openUrl(url));
    return () => {
      unsubscribeFromPresses();
      linkSubscription.remove();
    };
  }, [notifications]);

  useEffect(() => {
    if (canNavigate && pendingAction) {
      navigation.dispatch(pendingAction);
      setPendingAction(null);
    }
  }, [canNavigate, navigation, pendingAction]);
}
