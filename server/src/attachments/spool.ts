import { createHash } from 'node:crypto';
import { open } from 'node:fs/promises';
import { fileTooLarge, invalid, limits, Refusal, type Upload } from '@docflow/domain';
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';

export type Spooled = Pick<Upload, 'fileName' | 'sizeBytes' | 'sha256'>;

const notOneFile = (): Refusal => invalid('file', 'Send one file, as the multipart part named "file"');

// The parser stops one byte past the limit, which is how a file that is too large shows itself.
const parserLimits = { fileSize: limits.fileBytes + 1, parts: 20, fieldSize: 10_000 };

async function write(part: MultipartFile, path: string): Promise<Spooled> {
  const hash = createHash('sha256');
  const target = await open(path, 'wx', 0o600);
  let sizeBytes = 0;
  try {
    for await (const chunk of part.file as AsyncIterable<Buffer>) {
      if ((sizeBytes += chunk.length) > limits.fileBytes) throw fileTooLarge();
      hash.update(chunk);
      await target.appendFile(chunk);
    }
  } finally {
    await target.close();
  }
  // Browsers send a quotation mark in a name this way, and escape no other printable character.
  const fileName = (part.filename ?? '').replaceAll('%22', '"');
  return { fileName, sizeBytes, sha256: hash.digest('hex') };
}

/** Streams a request's one file to `path`. Resolves only if the whole request arrived. */
export async function spool(request: FastifyRequest, path: string): Promise<Spooled> {
  if (!request.isMultipart()) throw notOneFile();
  let spooled: Spooled | undefined;
  try {
    for await (const part of request.parts({ limits: parserLimits })) {
      if (part.type !== 'file') continue;
      if (spooled || part.fieldname !== 'file') throw notOneFile();
      spooled = await write(part, path);
    }
  } catch (error) {
    if (error instanceof Refusal || (error as NodeJS.ErrnoException).syscall) throw error;
    throw new Refusal(400, 'unreadable', 'The upload did not arrive whole, so nothing was saved');
  }
  if (!spooled) throw notOneFile();
  return spooled;
}
