import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { finished } from 'node:stream/promises';
import { allowedFileTypes, fileRefusal, fileTypeNotAllowed, type Upload } from '@docflow/domain';
import type { QueryCall, Received } from '../api/endpoint';
import { newId } from '../db/ids';
import { identify } from './content/identify';
import { spool } from './spool';

async function store({ request, services: { files } }: QueryCall): Promise<Upload> {
  const id = newId();
  const path = join(files.incomingDir, id);
  try {
    const file = await spool(request, path);
    const refusal = fileRefusal(file);
    if (refusal) throw refusal;
    const kind = await identify(path, file.fileName);
    if (!kind) throw fileTypeNotAllowed();
    await files.put(id, path);
    return { ...file, id, mimeType: allowedFileTypes[kind] };
  } finally {
    await rm(path, { force: true });
  }
}

/** Most clients read the answer only once they have sent everything, so the rest is read and thrown away. */
async function skipRest({ request, reply }: QueryCall): Promise<void> {
  request.raw.unpipe().resume();
  // A connection that closes with the answer would cut the sender off before it could read it.
  if (!reply.raw.shouldKeepAlive) await finished(request.raw).catch(() => {});
}

/**
 * The `receive` of an upload. `precheck` refuses before a byte is read; the file is durable before its
 * record is made, and is removed again unless that record names it.
 */
export const receiveFile =
  (precheck: (call: QueryCall) => Promise<unknown>) =>
  async (call: QueryCall, isRepeat: boolean): Promise<Received> => {
    try {
      if (!isRepeat) await precheck(call);
      const upload = await store(call);
      return {
        raw: upload,
        identity: [upload.fileName, upload.sha256],
        async settle(recordId) {
          if (recordId !== upload.id) await call.services.files.remove(upload.id);
        },
      };
    } catch (error) {
      await skipRest(call);
      throw error;
    }
  };
