import { resolve } from 'node:path';
import { createBackup } from '../backup/create-backup';
import { checkBackup, restoreBackup } from '../backup/restore-backup';
import { type FileReport, verifyFiles } from '../backup/verify-files';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { withStorage } from './with-storage';

export function backup(settings: Settings, folder: string): Promise<void> {
  return withStorage(settings, 'visitor', async (storage) => {
    const report = await createBackup(storage, resolve(folder));
    console.log(`Backed up the database and ${count(report.sound)} to ${resolve(folder)}`);
    failOnFaults(report);
  });
}

export async function restore(settings: Settings, folder: string, replace: boolean): Promise<void> {
  const checked = await checkBackup(resolve(folder));
  await withStorage(settings, 'owner', async (storage) => {
    await restoreBackup(storage, checked, { replace });
    console.log(
      `Restored the database and ${count(checked.manifest.files.length)} as of ${checked.manifest.madeAt}.`,
    );
    console.log('Devices will sync afresh and keep the actions they have queued.');
  });
}

export function verify(settings: Settings): Promise<void> {
  return withStorage(settings, 'visitor', async (storage) => {
    const report = await verifyFiles(storage);
    console.log(`${count(report.sound)} matched the recorded SHA-256.`);
    failOnFaults(report);
  });
}

function failOnFaults({ faults }: FileReport): void {
  if (faults.length === 0) return;
  for (const { id, fault } of faults) console.log(`${fault}: attachment ${id}`);
  throw new OperatorError(`The file store has ${count(faults.length)} missing or damaged.`);
}

function count(files: number): string {
  return files === 1 ? '1 file' : `${files} files`;
}
