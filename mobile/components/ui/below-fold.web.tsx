import { useState, type ReactNode } from 'react';
import { useAfterFrame } from '@/hooks/use-after-frame';

export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  const [inView, setInView] = useState(false);
  const later = useAfterFrame('');
  const look = (place: HTMLElement | null): void => {
    if (place && place.getBoundingClientRect().top < innerHeight) setInView(true);
  };
  return inView || later ? children : <div ref={look} />;
}
