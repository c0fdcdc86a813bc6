// The system may start the app for this task alone, with no screen, so it is defined as the module loads.
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { device } from './device';
import { ignore } from './timing';

export const RUNS_WHILE_HIDDEN = false;

const TASK = 'docflow-sync';
const EVERY_MINUTES = 15;

defineTask(TASK, async () => {
  await device.start();
  const engine = device.account?.engine;
  try {
    await engine?.sync();
    return BackgroundTaskResult.Success;
  } catch {
    return BackgroundTaskResult.Failed;
  } finally {
    await engine?.finish();
  }
});

/** Where the user has turned background work off, the app still syncs whenever it is opened. */
export async function keepWorkingUnattended(): Promise<void> {
  await registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }).catch(ignore);
}
