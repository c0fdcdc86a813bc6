import { useEffect, useState } from 'react';
import type { Clock } from '@/lib/timeline/wording';
import { useTimeZone } from '@/hooks/use-today';

const MINUTE = 60_000;

/** The organization's zone, and a present that moves once a minute. */
export function useClock(): Clock {
  const zone = useTimeZone();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE);
    return () => clearInterval(timer);
  }, []);
  return { zone, now };
}
