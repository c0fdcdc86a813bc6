import { addNetworkStateListener } from 'expo-network';

/** Calls back when the device's network changes. Only a sync can tell what that means for the server. */
export function onNetworkChange(listener: () => void): () => void {
  const subscription = addNetworkStateListener(listener);
  return () => subscription.remove();
}
