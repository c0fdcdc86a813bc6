import fc from 'fast-check';
import { slotsInOrder, slotsReused, slotsTidier, type Slot } from '@/components/ui/row-slots';

const views = fc.array(fc.uniqueArray(fc.nat(30), { maxLength: 20 }), { minLength: 1 });
const rowsOf = (slots: Slot[]) => slots.map(({ row }) => row);

test.each([slotsInOrder, slotsReused])('%p gives each row one slot, which it keeps while drawn', (place) => {
  fc.assert(
    fc.property(views, (all) => {
      all.reduce<Slot[]>((before, rows) => {
        const slots = place(before, rows);
        expect(rowsOf(slots).sort()).toEqual([...rows].sort());
        expect(new Set(slots.map(({ id }) => id)).size).toBe(rows.length);
        expect(slots).toEqual(expect.arrayContaining(before.filter(({ row }) => rows.includes(Number(row)))));
        return slots;
      }, []);
    }),
    { seed: 1 },
  );
});

test('a scroll by some rows makes no slot and moves none', () => {
  const before = slotsInOrder([], ['a', 'b', 'c', 'd']);
  const after = slotsReused(before, ['c', 'd', 'e', 'f']);
  expect(after.map(({ id }) => id)).toEqual(before.map(({ id }) => id));
  expect(rowsOf(after)).toEqual(['e', 'f', 'c', 'd']);
});

test('reused slots get back in order, in fewer steps than there are rows', () => {
  fc.assert(
    fc.property(views, (all) => {
      const rows = all.at(-1)!;
      const reused = all.reduce(slotsReused, []);
      const tidy = rows.slice(1).reduce((slots) => slotsTidier(slots, rows) ?? slots, reused);
      expect(tidy).toEqual(slotsInOrder(reused, rows));
      expect(slotsTidier(tidy, rows)).toBeUndefined();
    }),
    { seed: 1 },
  );
});
