// Zooming, for the app's own views and for the page inside the PDF's web view alike.
import { useRef } from 'react';

export const MIN_ZOOM = 0.5;
export const MAX_ZOOM = 4;

export const withinZoom = (zoom: number): number => Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));

interface Touching {
  nativeEvent: { touches: ArrayLike<{ pageX: number; pageY: number }> };
}

function spread({ nativeEvent }: Touching): number {
  const [one, other] = Array.from(nativeEvent.touches);
  return one && other ? Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY) : 0;
}

export function usePinch(
  zoom: number,
  onZoom: (zoom: number) => void,
): Record<'onTouchStart' | 'onTouchMove', (event: Touching) => void> {
  const start = useRef({ zoom, spread: 0 });
  return {
    onTouchStart(event) {
      start.current = { zoom, spread: spread(event) };
    },
    onTouchMove(event) {
      const now = spread(event);
      if (now && start.current.spread) onZoom(withinZoom((start.current.zoom * now) / start.current.spread));
    },
  };
}
