// A browser has its own gestures, and the gesture library would only slow the first load.
export { Fragment as GestureRoot } from 'react';
