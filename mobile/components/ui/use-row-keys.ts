import { useCallback, useState, type Key } from 'react';

/** More than fit on any screen. */
const MOST_REUSED = 30;

const placesOf = (rows: { id: string }[]): Map<string, number> =>
  new Map(rows.slice(0, MOST_REUSED).map(({ id }, at) => [id, at]));

/**
 * A new list's first rows take over the elements of the one before, which costs less than new ones.
 * Within one list a key stays with its row, and so does the keyboard's focus.
 */
export function useRowKeys(rows: { id: string }[], listKey: string): (at: number) => Key {
  const [kept, keep] = useState(() => ({ listKey, places: placesOf(rows) }));
  const first = kept.listKey === listKey ? kept : { listKey, places: placesOf(rows) };
  if (first !== kept) keep(first);
  return useCallback(
    (at) => {
      const id = rows[at]?.id ?? '';
      return first.places.get(id) ?? id;
    },
    [rows, first],
  );
}
