// Which element of a long list shows which row. Slots are listed in the order that a keyboard meets them.
import type { Key } from 'react';

export interface Slot {
  id: number;
  /** Its key from `useRowKeys`. */
  row: Key;
}

/** Each row keeps its slot, a new row gets a new one, and all are in order. */
export function slotsInOrder(before: Slot[], rows: Key[]): Slot[] {
  let lastId = Math.max(0, ...before.map(({ id }) => id));
  return rows.map((row) => before.find((slot) => slot.row === row) ?? { id: ++lastId, row });
}

/** New rows take over the slots of those that have gone, wherever these are. */
export function slotsReused(before: Slot[], rows: Key[]): Slot[] {
  const added = slotsInOrder(before, rows).filter((slot) => !before.includes(slot));
  const kept = before.flatMap((slot) => {
    if (rows.includes(slot.row)) return slot;
    const heir = added.shift();
    return heir ? { id: slot.id, row: heir.row } : [];
  });
  return [...kept, ...added];
}

/** Moves the first row that comes too early to the end, a step towards order. Undefined when all are in order. */
export function slotsTidier(slots: Slot[], rows: Key[]): Slot[] | undefined {
  const places = rows.map((row) => slots.findIndex((slot) => slot.row === row));
  const early = places.find((place, at) => place < (places[at - 1] ?? 0));
  if (early === undefined) return undefined;
  return [...slots.filter((_, at) => at !== early), slots[early] as Slot];
}
