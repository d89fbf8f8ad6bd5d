import {useEffect, useState} from 'react';
import {useAppSelector} from './useStore';

const TICK_INTERVAL_MS = 60_000;

/** The server's time in epoch milliseconds, updated once a minute. */
export function useNow(): number {
  // Whole minutes, so that a small correction of the offset re-renders nothing.
  const offsetMinutes = useAppSelector(state => Math.round(state.clock.offsetMs / 60_000));
  const [deviceTime, setDeviceTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceTime(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return deviceTime + offsetMinutes * 60_000;
}
