import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription?.remove();
}

/** False while the app is in the background, or its browser tab is hidden. */
export const useInFront = (): boolean =>
  useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
