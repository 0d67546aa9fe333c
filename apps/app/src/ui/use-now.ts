import { useEffect, useState } from 'react';

/** The time, with a new render twice a second while it ticks. */
export function useNow(isTicking: boolean): number {
  const [, tick] = useState(0);
  useEffect(() => {
    if (!isTicking) return;
    const timer = setInterval(() => tick(Date.now()), 500);
    return () => clearInterval(timer);
  }, [isTicking]);
  return Date.now();
}
