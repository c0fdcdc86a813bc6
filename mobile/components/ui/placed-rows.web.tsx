import type { VirtualItem } from '@tanstack/react-virtual';
import { useCallback, useEffect, useState, type CSSProperties, type ReactElement } from 'react';
import { slotsInOrder, slotsReused, slotsTidier, type Slot } from './row-slots';

interface PlacedRowsProps {
  items: VirtualItem[];
  /** Discarded elements would bring on the browser's full garbage collections, so a long scroll reuses them. */
  reuses: boolean;
  measure(row: HTMLElement | null): void;
  renderAt(index: number): ReactElement;
}

export function PlacedRows({ items, reuses, measure, renderAt }: PlacedRowsProps): ReactElement[] {
  'use no memo';
  const rows = items.map(({ key }) => key);
  const [{ slots, signature }, setPlaced] = useState({ slots: [] as Slot[], signature: '' });
  if (signature !== rows.join())
    setPlaced({ slots: (reuses ? slotsReused : slotsInOrder)(slots, rows), signature: rows.join() });

  // Afterwards they get back in order, one a frame. Moving an element that is held down would lose its click.
  useEffect(() => {
    const tidier = !reuses && slotsTidier(slots, rows);
    if (!tidier) return;
    let frame = requestAnimationFrame(function step() {
      if (document.querySelector('[data-index]:active')) frame = requestAnimationFrame(step);
      else setPlaced((now) => (now.slots === slots ? { signature, slots: tidier } : now));
    });
    return () => cancelAnimationFrame(frame);
  });

  return slots.flatMap(({ id, row }) => {
    const item = items.find(({ key }) => key === row);
    return item ? (
      <PlacedRow key={id} item={item} measure={measure}>
        {renderAt(item.index)}
      </PlacedRow>
    ) : (
      []
    );
  });
}

function PlacedRow({
  item: { key, index },
  measure,
  children,
}: Pick<PlacedRowsProps, 'measure'> & { item: VirtualItem; children: ReactElement }): ReactElement {
  'use no memo';
  // eslint-disable-next-line react-hooks/exhaustive-deps -- an element that takes another row is measured again
  const ref = useCallback((element: HTMLElement | null) => measure(element), [measure, key]);
  return (
    <div ref={ref} data-index={index} style={style}>
      {children}
    </div>
  );
}

const style: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  position: 'absolute',
  width: '100%',
  contain: 'content',
};
