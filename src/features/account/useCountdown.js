import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

/**
 * Returns `[remainingSec, restartCountdown(durationSec)]`. It follows the clock, since timers pause
 * while the user is in the mail app.
 */
export function useCountdown(initialDurationSec) {
  const [deadlineMs, setDeadlineMs] = useState(() => Date.now() + initialDurationSec * 1000);
  const [remainingSec, setRemainingSec] = useState(initialDurationSec);

  useEffect(() => {
    const intervalId = setInterval(
      () => setRemainingSec(Math.max(Math.round((deadlineMs - Date.now()) / 1000), 0)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [deadlineMs]);

  function restartCountdown(durationSec) {
    setDeadlineMs(Date.now() + durationSec * 1000);
    setRemainingSec(durationSec);
  }

  return [remainingSec, restartCountdown];
}
