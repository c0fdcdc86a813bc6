import { createStore } from 'zustand/vanilla';

/** `load` is set once a newer version of the web app is ready to take over. */
export const updates = createStore<{ load: (() => void) | null }>(() => ({ load: null }));
