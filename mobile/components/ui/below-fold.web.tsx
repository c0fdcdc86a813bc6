import { useState, type ReactNode } from 'react';
import { useAfterFrame } from '@/hooks/use-after-frame';

function foldOf({ parentElement: parent }: HTMLElement): number {
  if (!parent) return innerHeight;
  return getComputedStyle(parent).overflowY === 'auto'
    ? parent.getBoundingClientRect().bottom
    : foldOf(parent);
}

export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  const [inView, setInView] = useState(false);
  const later = useAfterFrame('');
  const look = (place: HTMLElement | null): void => {
    if (place && place.getBoundingClientRect().top < foldOf(place)) setInView(true);
  };
  return inView || later ? children : <div ref={look} />;
}
