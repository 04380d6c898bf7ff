import { useEffect, useState } from 'react';

function getSecondsUntil(endTime: number): number {
  return Math.max(0, Math.ceil((endTime - Date.now()) / 1000));
}

interface Countdown {
  secondsLeft: number;
  restart(seconds: number): void;
}

/** Counts down by the clock, so that time spent in another app counts too. */
export function useCountdown(initialSeconds: number): Countdown {
  const [endTime, setEndTime] = useState(() => Date.now() + initialSeconds * 1000);
  const [secondsLeft, setSecondsLeft] = useState(initialSeconds);
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(() => setSecondsLeft(getSecondsUntil(endTime)), 250);
    return () => clearInterval(timer);
  }, [endTime, isRunning]);

  function restart(seconds: number): void {
    setEndTime(Date.now() + seconds * 1000);
    setSecondsLeft(seconds);
  }

  return { secondsLeft, restart };
}
