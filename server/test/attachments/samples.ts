// The smallest files of each kind, laid out as the programs that write them do.
import { crc32, deflateSync } from 'node:zlib';
import CFB from 'cfb';
import { strToU8, Zip, ZipPassThrough, zipSync } from 'fflate';
import { samplePdf } from '../../src/demo/sample-pdf';

export const pdf = samplePdf([['Budget request']]);

export const pdfOfSize = (size: number) => Buffer.concat([pdf, Buffer.alloc(size - pdf.length, ' ')]);

type Entries = Record<string, string | Uint8Array>;
const bytes = (content: string | Uint8Array) => (typeof content === 'string' ? strToU8(content) : content);

export const zip = (entries: Entries) =>
  zipSync(Object.fromEntries(Object.entries(entries).map(([name, content]) => [name, bytes(content)])), {
    level: 0,
  });

/** Each entry's size follows its data, as in files from LibreOffice and Google Docs. */
export function streamedZip(entries: Entries) {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((_error, chunk) => chunks.push(chunk));
  for (const [name, content] of Object.entries(entries)) {
    const entry = new ZipPassThrough(name);
    archive.add(entry);
    entry.push(bytes(content), true);
  }
  archive.end();
  return Buffer.concat(chunks);
}

export const contentTypes = { '[Content_Types].xml': '<Types/>' };

export const openDocument = (kind: string) =>
  zip({ mimetype: `application/vnd.oasis.opendocument.${kind}`, 'content.xml': '<document-content/>' });

export function compound(streams: string[], streamBytes = 5_000): Buffer {
  const container = CFB.utils.cfb_new();
  for (const name of streams) CFB.utils.cfb_add(container, `/${name}`, Buffer.alloc(streamBytes));
  return CFB.write(container, { type: 'buffer' });
}

function pngChunk(type: string, data: Buffer) {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** A grey picture that really decodes. */
export function png(width = 1, height = 1) {
  const header = Buffer.from('00000000000000000800000000', 'hex');
  header.writeUInt32BE(width);
  header.writeUInt32BE(height, 4);
  const row = Buffer.concat([Buffer.alloc(1), Buffer.alloc(width, 0xc0)]);
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    pngChunk('IHDR', header),
    pngChunk('IDAT', deflateSync(Buffer.concat(Array(height).fill(row)))),
    pngChunk('IEND', Buffer.alloc(0)),
  ]);
}

export const startingWith = (header: string) =>
  Buffer.concat([Buffer.from(header, 'latin1'), Buffer.alloc(200)]);

export const heic = startingWith('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
