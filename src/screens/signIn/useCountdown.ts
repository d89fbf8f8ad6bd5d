import {useEffect, useState} from 'react';

/** Returns the seconds that remain, and a function that sets them. */
export function useCountdown(initialSeconds: number): [number, (seconds: number) => void] {
  const [now, setNow] = useState(Date.now);
  // Timers pause while the user is in their mail app, so the end is a point in time.
  const [endTime, setEndTime] = useState(now + initialSeconds * 1000);
  const remainingSeconds = Math.max(0, Math.ceil((endTime - now) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  function setRemainingSeconds(seconds: number): void {
    const startTime = Date.now();
    setNow(startTime);
    setEndTime(startTime + seconds * 1000);
  }

  return [remainingSeconds, setRemainingSeconds];
}
