import {useEffect, useReducer} from 'react';

export const POLL_INTERVAL_MS = 500;

/** Renders the component at a fixed interval, and whenever the returned function is called. */
export function usePolling(): () => void {
  const [, refresh] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return refresh;
}
