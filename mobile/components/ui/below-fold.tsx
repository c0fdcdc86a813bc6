import type { ReactNode } from 'react';

/** The end of a long page, which a browser draws a frame later if it is out of view. */
export const BelowFold = ({ children }: { children: ReactNode }): ReactNode => children;
