import { createHash } from 'node:crypto';
import { samplePdf } from '../../src/demo/sample-pdf';

const PADDING = Buffer.from('28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a', 'hex');

const md5 = (...parts: Buffer[]) => createHash('md5').update(Buffer.concat(parts)).digest();

// Node no longer offers this cipher.
function rc4(key: Buffer, data: Buffer) {
  const box = Array.from({ length: 256 }, (_, index) => index);
  const swap = (a: number, b: number) => ([box[a], box[b]] = [box[b]!, box[a]!]);
  for (let i = 0, j = 0; i < 256; i++) swap(i, (j = (j + box[i]! + key[i % key.length]!) % 256));
  let j = 0;
  return Buffer.from(
    data.map((byte, at) => {
      const i = (at + 1) % 256;
      swap(i, (j = (j + box[i]!) % 256));
      return byte ^ box[(box[i]! + box[j]!) % 256]!;
    }),
  );
}

/** A one-page PDF under the standard security handler, revision 2 (ISO 32000-1, 7.6.3). */
export function lockedPdf(heading: string, password: string) {
  const padded = Buffer.concat([Buffer.from(password), PADDING]).subarray(0, 32);
  const id = md5(padded);
  const owner = rc4(md5(padded).subarray(0, 5), padded);
  const key = md5(padded, owner, Buffer.from('fcffffff', 'hex'), id).subarray(0, 5);
  const hex = (value: Buffer) => `<${value.toString('hex')}>`;
  const handler = `<< /Filter /Standard /V 1 /R 2 /P -4 /O ${hex(owner)} /U ${hex(rc4(key, PADDING))} >>`;

  const text = samplePdf([[heading]])
    .toString('latin1')
    .replace(
      /(\d+)( 0 obj\n<< \/Length \d+ >>\nstream\n)(.*?)(?=\nendstream)/s,
      (_all, number, opening, content) => {
        const objectKey = md5(key, Buffer.from([Number(number), 0, 0, 0, 0])).subarray(0, 10);
        return number + opening + rc4(objectKey, Buffer.from(content, 'latin1')).toString('latin1');
      },
    )
    .replace('/Root', `/Encrypt ${handler} /ID [${hex(id)} ${hex(id)}] /Root`);
  return Buffer.from(text, 'latin1');
}
