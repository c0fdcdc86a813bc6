import { useState } from 'react';

/** Opening a row makes it read, which would sort it away from under the finger; it moves once it is left. */
export function useOpenRowInPlace<Row extends { id: string }>(
  rows: Row[],
  openId: string | undefined,
  listKey: string,
): Row[] {
  const at = openId ? rows.findIndex(({ id }) => id === openId) : -1;
  const key = at < 0 ? '' : `${listKey} ${openId}`;
  const [place, setPlace] = useState({ key, at });
  if (place.key !== key) setPlace({ key, at });
  if (place.key !== key || place.at >= at) return rows;
  const moved = [...rows];
  moved.splice(place.at, 0, ...moved.splice(at, 1));
  return moved;
}
