import { on } from 'node:events';
import { promisify } from 'node:util';
import yauzl, { type Entry, type Options, type ZipFile } from 'yauzl';

export const ZIP_SIGNATURE = Buffer.from('PK\x03\x04', 'latin1');

// Far more than any document has.
const MOST_ENTRIES = 20_000;

const open = promisify<string, Options, ZipFile>(yauzl.open);

/** The names in a zip's own index, in lower case. Nothing is unpacked. */
export async function zipNames(path: string): Promise<string[]> {
  const zip = await open(path, { lazyEntries: true, autoClose: false });
  const names: string[] = [];
  try {
    if (zip.entryCount > MOST_ENTRIES) return names;
    const entries = on(zip, 'entry') as AsyncIterableIterator<[Entry]>;
    while (names.length < zip.entryCount) {
      zip.readEntry();
      const [entry] = (await entries.next()).value as [Entry];
      names.push(entry.fileName.toLowerCase());
    }
    return names;
  } finally {
    zip.close();
  }
}
