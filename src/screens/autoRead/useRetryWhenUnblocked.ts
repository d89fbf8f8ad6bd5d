import {useEffect, useRef} from 'react';
import type {ReadBlocker} from '../../features/autoRead/localNetwork';
import {usePlatform} from '../../platform/PlatformContext';

/** While `blocker` is set, calls `retry` when the user returns from Settings or joins Wi-Fi. */
export function useRetryWhenUnblocked(blocker: ReadBlocker | null, retry: () => void): void {
  const {lifecycle, network} = usePlatform();
  const latestRetry = useRef(retry);
  useEffect(() => {
    latestRetry.current = retry;
  });
  useEffect(() => {
    if (blocker === 'not_on_wifi') {
      return network.subscribe(({isWifi}) => isWifi && latestRetry.current());
    }
    if (blocker === 'access_denied') {
      return lifecycle.subscribe(isInForeground => isInForeground && latestRetry.current());
    }
    return undefined;
  }, [blocker, lifecycle, network]);
}
