import { invalid, isStorable, type Page } from '@docflow/domain';

/** The sort key of the last row of the page before, which must have this form; null on the first page. */
export function keyAfter(cursor: string | undefined, form = /^/): string | null {
  if (cursor === undefined) return null;
  const key = Buffer.from(cursor, 'base64url').toString();
  if (cursorAfter(key) !== cursor || !isStorable(key) || !form.test(key))
    throw invalid('cursor', 'The cursor is not one that this list gave');
  return key;
}

export const cursorAfter = (key: string): string => Buffer.from(key).toString('base64url');

/** Makes a page from `limit + 1` rows. */
export function pageFrom<Row, Item>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => string,
  itemOf: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit).map(itemOf), next: last ? cursorAfter(keyOf(last)) : null };
}
