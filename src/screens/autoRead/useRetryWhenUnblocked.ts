import {useEffect, useEffectEvent} from 'react';
import type {ReadBlocker} from '../../features/autoRead/localNetwork';
import {usePlatform} from '../../platform/PlatformContext';

/** While `blocker` is set, calls `retry` when the user returns from Settings or joins Wi-Fi. */
export function useRetryWhenUnblocked(blocker: ReadBlocker | null, retry: () => void): void {
  const {lifecycle, network} = usePlatform();
  const runRetry = useEffectEvent(retry);
  useEffect(() => {
    if (blocker === 'not_on_wifi') {
      return network.subscribe(({isWifi}) => isWifi && runRetry());
    }
    if (blocker === 'access_denied') {
      return lifecycle.subscribe(isInForeground => isInForeground && runRetry());
    }
    return undefined;
  }, [blocker, lifecycle, network]);
}
