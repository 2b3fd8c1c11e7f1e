import { useEffect, useState } from 'react';

/** Counts down from mount. It reads the clock because timers pause while the app is suspended. */
export function useCountdown(durationSeconds: number) {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedSeconds = Math.round((currentTime - startTime) / 1000);
  const remainingSeconds = Math.max(durationSeconds - elapsedSeconds, 0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const intervalId = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(intervalId);
  }, [isRunning]);

  function restartCountdown() {
    const now = Date.now();
    setStartTime(now);
    setCurrentTime(now);
  }

  return { remainingSeconds, restartCountdown };
}
