import { startTransition, useEffect, useState } from 'react';

/** False until a frame has been drawn with this key. What waits for it is then drawn without blocking input. */
export function useAfterFrame(key: string): boolean {
  const [drawn, setDrawn] = useState<string>();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    // A frame's callback runs before its paint, and a timer set there runs after it.
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setDrawn(key)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [key]);
  return drawn === key;
}
