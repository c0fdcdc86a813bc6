import { Readable } from 'node:stream';
import type { Page, RegisterLine } from '@docflow/domain';
import { stringify } from 'csv-stringify/sync';

const columns: Partial<Record<keyof RegisterLine, string>> = {
  refNo: 'Reference number',
  incomingNo: 'Incoming number',
  senderRef: 'Sender reference',
  date: 'Date',
  title: 'Title',
  direction: 'Direction',
  party: 'From or to',
  state: 'State',
  location: 'Where it is',
};

/** Streams page after page. Excel needs the byte order mark to read UTF-8, and runs a cell that looks like a formula. */
export function registerCsv(
  first: Page<RegisterLine>,
  pageAfter: (cursor: string) => Promise<Page<RegisterLine>>,
): Readable {
  const text = ({ items }: Page<RegisterLine>, header: boolean): string =>
    stringify(items, {
      columns,
      header,
      bom: header,
      escape_formulas: true,
      quoted: true,
      record_delimiter: 'windows',
    });
  async function* chunks(): AsyncGenerator<string> {
    yield text(first, true);
    for (let page = first; page.next;) yield text((page = await pageAfter(page.next)), false);
  }
  return Readable.from(chunks(), { objectMode: false });
}
