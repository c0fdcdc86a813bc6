// The container of the old Office formats [MS-CFB]. Libraries load all of it; this reads only its directory.
import type { FileHandle } from 'node:fs/promises';

export const COMPOUND_SIGNATURE = Buffer.from('d0cf11e0a1b11ae1', 'hex');

const HEADER_TABLE_SECTORS = 109;
const ENTRY_BYTES = 128;
const LAST_SECTOR = 0xfffffffa;
const STREAM = 2;
// Far more than any document has, and the end of a chain that runs in a circle.
const MOST_DIRECTORY_BYTES = 2 * 1024 * 1024;

const numbersIn = (bytes: Buffer): number[] =>
  Array.from({ length: bytes.length / 4 }, (_, index) => bytes.readUInt32LE(index * 4));

async function readDirectory(file: FileHandle, header: Buffer): Promise<Buffer> {
  const size = header.readUInt16LE(30) === 12 ? 4096 : 512;
  const perSector = size / 4;
  const read = async (sector: number): Promise<Buffer> =>
    (await file.read(Buffer.alloc(size), 0, size, (sector + 1) * size)).buffer;

  const needed = (await file.stat()).size / size / perSector;
  const tableSectors = numbersIn(header.subarray(76, 76 + HEADER_TABLE_SECTORS * 4));
  for (let next = header.readUInt32LE(68); next <= LAST_SECTOR && tableSectors.length < needed;) {
    tableSectors.push(...numbersIn(await read(next)));
    next = tableSectors.pop() ?? Infinity;
  }

  const sectors: Buffer[] = [];
  for (let next = header.readUInt32LE(48); sectors.length * size < MOST_DIRECTORY_BYTES;) {
    const tableSector = tableSectors[Math.floor(next / perSector)];
    if (tableSector === undefined) break;
    sectors.push(await read(next));
    next = (await read(tableSector)).readUInt32LE((next % perSector) * 4);
  }
  return Buffer.concat(sectors);
}

/** The names of the top-level streams, in lower case. Deeper ones belong to what is embedded in the file. */
export async function topStreams(file: FileHandle, header: Buffer): Promise<Set<string>> {
  const directory = await readDirectory(file, header);
  const names = new Set<string>();
  // A storage's children form a tree. A set visits each once, also those added on the way.
  const children = new Set(directory.length > 0 ? [directory.readUInt32LE(76)] : []);
  for (const index of children) {
    const entry = directory.subarray(index * ENTRY_BYTES, (index + 1) * ENTRY_BYTES);
    if (entry.length < ENTRY_BYTES) continue;
    if (entry[66] === STREAM)
      names.add(entry.toString('utf16le', 0, entry.readUInt16LE(64) - 2).toLowerCase());
    children.add(entry.readUInt32LE(68)).add(entry.readUInt32LE(72));
  }
  return names;
}
