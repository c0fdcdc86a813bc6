import type { Attachment } from '@docflow/domain';
import type { AxiosProgressEvent, AxiosRequestConfig } from 'axios';
import type { Subject } from '../sync/actions';
import { device } from '../sync/device';
import { childOf } from '../sync/timing';
import { api } from './client';
import { unreachable } from './errors';
import { fileForm, type UploadPart } from './file-form';

export type { UploadPart };

export interface TransferOptions {
  onProgress?: ((fraction: number) => void) | undefined;
  signal?: AbortSignal | undefined;
}

const STALL_MS = 60_000;

/** A large file on a slow link may take any time, so a transfer fails only when it stops moving. */
async function transfer<Data>(
  call: AxiosRequestConfig,
  { onProgress, signal }: TransferOptions,
): Promise<Data> {
  const stop = childOf(...(signal ? [signal] : []));
  const watch = (): ReturnType<typeof setTimeout> => setTimeout(() => stop.abort(), STALL_MS);
  let watchdog = watch();
  const moved = ({ progress }: AxiosProgressEvent): void => {
    if (stop.signal.aborted) return;
    clearTimeout(watchdog);
    watchdog = watch();
    if (progress !== undefined) onProgress?.(progress);
  };
  const reports = call.data ? { onUploadProgress: moved } : { onDownloadProgress: moved };
  try {
    return (await api.request<Data>({ ...call, ...reports, timeout: 0, signal: stop.signal })).data;
  } catch (error) {
    throw stop.signal.aborted && !signal?.aborted ? unreachable() : error;
  } finally {
    clearTimeout(watchdog);
    stop.abort();
  }
}

/** `key` names the picked file, and stays the same when its upload is tried again. */
export const uploadAttachment = (
  subject: Subject,
  part: UploadPart,
  fileName: string,
  options: TransferOptions & { key: string },
): Promise<Attachment> =>
  transfer(
    {
      method: 'post',
      url: `/${subject.type}s/${subject.id}/attachments`,
      data: fileForm(part, fileName),
      headers: { 'Idempotency-Key': options.key, 'Content-Type': 'multipart/form-data' },
    },
    options,
  );

export const downloadBlob = (attachmentId: string, options: TransferOptions = {}): Promise<Blob> =>
  transfer({ url: `/attachments/${attachmentId}/content`, responseType: 'blob' }, options);

/** For a download that the system makes, which cannot refresh a token by itself. */
export async function authorizedRequest(
  path: string,
): Promise<{ url: string; headers: Record<string, string> }> {
  const account = device.signedIn();
  await api.get('/me', { account });
  const { session, authorization } = account.credentials;
  return { url: session.serverUrl + path, headers: { Authorization: authorization } };
}
