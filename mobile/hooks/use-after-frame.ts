import { startTransition, useEffect, useState } from 'react';

/** False until a frame has been drawn with this key. What waits for it is then drawn without blocking input. */
export function useAfterFrame(key: string): boolean {
  const [drawn, setDrawn] = useState<string>();
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setDrawn(key)));
    return () => cancelAnimationFrame(frame);
  }, [key]);
  return drawn === key;
}
