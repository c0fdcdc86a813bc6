import { createContext, use, type ReactElement, type ReactNode } from 'react';
import type { Edge } from 'react-native-safe-area-context';

/** The edges at which a screen meets the window's. Insets are the window's, wherever the screen lies in it. */
export const SafeEdges = createContext<Edge[]>(['top', 'right', 'bottom', 'left']);

/** For screens that have a bar, a rail or another pane at this edge. */
export function Bordered({ at, children }: { at: Edge | null; children: ReactNode }): ReactElement {
  const edges = use(SafeEdges);
  return <SafeEdges value={edges.filter((edge) => edge !== at)}>{children}</SafeEdges>;
}
