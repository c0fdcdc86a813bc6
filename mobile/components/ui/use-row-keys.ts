import { useCallback, useMemo, type Key } from 'react';

/** More than fit on any screen. */
const MOST_REUSED = 30;

/**
 * A new list's first rows take over the elements of the one before, which costs less than new ones.
 * Within one list a key stays with its row, and so does the keyboard's focus.
 */
export function useRowKeys(rows: { id: string }[], listKey: string): (at: number) => Key {
  const firstPlaces = useMemo(
    () => new Map(rows.slice(0, MOST_REUSED).map(({ id }, at) => [id, at])),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the places that the rows had when the list began
    [listKey],
  );
  return useCallback(
    (at) => {
      const id = rows[at]?.id ?? '';
      return firstPlaces.get(id) ?? id;
    },
    [rows, firstPlaces],
  );
}
