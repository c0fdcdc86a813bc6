import { updates } from './updates';
import { ignore } from './timing';

/** A hidden tab may be the one that waits on the server for a visible one. */
export const RUNS_WHILE_HIDDEN = true;

const CHECK_EVERY_MS = 60 * 60_000;

/** A browser runs nothing once the app is closed, but a service worker lets it open with no connection. */
export async function keepWorkingUnattended(): Promise<void> {
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  if (__DEV__ || !workers) return;
  // Without this the browser may clear the queue when its disk runs low.
  void navigator.storage.persist().catch(ignore);
  let controlled = workers.controller !== null;
  workers.addEventListener('controllerchange', () => {
    if (controlled) updates.setState({ load: () => window.location.reload() });
    controlled = true;
  });
  const check = async (): Promise<void> => {
    const registration = await workers.register(`${process.env.EXPO_BASE_URL}/sw.js`, { scope: '/' });
    await registration.update();
  };
  setInterval(() => void check().catch(ignore), CHECK_EVERY_MS);
  window.addEventListener('online', () => void check().catch(ignore));
  await check().catch(ignore);
}
