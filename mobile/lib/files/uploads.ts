// An upload starts when the user asks for it, and is never queued: one that fails waits for Retry.
import { Mutex } from 'async-mutex';
import { create } from 'zustand';
import { errorText } from '../api/error-text';
import { ApiError } from '../api/errors';
import { uploadAttachment } from '../api/transfers';
import type { Subject } from '../sync/actions';
import { ignore } from '../sync/timing';
import { noteArrival } from './cached';
import { shelf } from './shelf';
import { forgetUnsent, myFolder, recordUnsent, unsentFiles, type UnsentFile } from './unsent';

export type UploadState =
  | { stage: 'sending'; fraction: number | null; stop: AbortController }
  | { stage: 'failed'; reason: string; retriable: boolean };

/** By file id. A file with no entry was cut off by a restart, or belongs to a form. */
export const useUploads = create<Record<string, UploadState | undefined>>(() => ({}));

// One at a time, so that the pages of a scan keep their order.
const line = new Mutex();

const isAboutTheFile = (error: unknown): boolean =>
  error instanceof ApiError && [413, 415].includes(error.status);

export async function upload(file: UnsentFile): Promise<void> {
  const { id, target, fileName } = file;
  if (target.type === 'form' || useUploads.getState()[id]?.stage === 'sending') return;
  const stop = new AbortController();
  const show = (state: UploadState | undefined): void => useUploads.setState({ [id]: state });
  const onProgress = (fraction: number | null): void => show({ stage: 'sending', fraction, stop });
  onProgress(null);
  try {
    const [unsent, cached] = [myFolder('unsent'), myFolder('cached')];
    await line.runExclusive(async () => {
      const part = await shelf.uploadPart(unsent, file);
      const options = { key: id, onProgress, signal: stop.signal };
      const attachment = await uploadAttachment(target, part, fileName, options);
      await forgetUnsent(file);
      await shelf.move(unsent, id, cached, attachment.id).then(noteArrival, ignore);
    });
    show(undefined);
  } catch (error) {
    show({ stage: 'failed', reason: errorText(error), retriable: !isAboutTheFile(error) });
  }
}

export async function discardUnsent(file: UnsentFile): Promise<void> {
  const state = useUploads.getState()[file.id];
  if (state?.stage === 'sending') state.stop.abort();
  const folder = myFolder('unsent');
  await forgetUnsent(file);
  await shelf.remove(folder, [file.id]);
}

/** Hands a form's files to the record that it has just made, and starts their uploads. */
export async function uploadKeptFiles(formKey: string, subject: Subject): Promise<void> {
  const files = unsentFiles(formKey).map((file) => ({ ...file, target: subject }));
  const recorded = files.map((file) => recordUnsent(file).catch(ignore));
  for (const file of files) void upload(file);
  await Promise.all(recorded);
}

export async function discardKeptFiles(targetId: string): Promise<void> {
  await Promise.all(unsentFiles(targetId).map(discardUnsent));
}
