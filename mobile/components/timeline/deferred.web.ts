import { lazy } from 'react';

// The QR encoder stays out of the web app's first load.
export const SlipContent = lazy(() => import('./slip-content'));
