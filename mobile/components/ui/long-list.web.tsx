// In a browser FlatList measures each row on a timer, and draws all of its cells again for each new one.
import {
  measureElement,
  observeElementRect,
  useVirtualizer,
  type Range,
  type Virtualizer,
} from '@tanstack/react-virtual';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { flushSync } from 'react-dom';
import { StyleSheet } from 'react-native';
import { useAfterFrame } from '@/hooks/use-after-frame';
import { useTheme } from '@/hooks/use-theme';
import { cssOf, webStyle } from '@/lib/styles/css.web';
import { pane } from '@/lib/styles/pane';
import { groundOf } from '@/lib/styles/shared-styles';
import type { LongListProps } from './long-list-props';
import { PlacedRows } from './placed-rows.web';
import { useRowKeys } from './use-row-keys';

/** Drawn beyond each edge, so that a scroll finds them ready. */
const SPARE_ROWS = 6;

const hasGap = ({ range, elementsCache, options }: Virtualizer<HTMLDivElement, Element>): boolean =>
  !!range &&
  [range.startIndex, range.endIndex].some((at) => !elementsCache.get(options.getItemKey(at))?.isConnected);

export function LongList<Row extends { id: string }>({
  rows,
  listKey,
  leastRowHeight,
  renderRow,
  empty,
  footer,
  onEndReached,
}: LongListProps<Row>): ReactElement {
  const scroller = useRef<HTMLDivElement>(null);
  const { colors } = useTheme();
  const [lastGap, noteGap] = useState<{ listKey: string }>();
  const keyAt = useRowKeys(rows, listKey);
  // A new list begins with only what fills its view, unless it is scrolled at once.
  const shown = useAfterFrame(listKey) || lastGap?.listKey === listKey;
  const viewHeight = useRef(0);
  // As many wherever the view is, so that each row that comes finds an element that another has left.
  const drawnOf = ({ startIndex, count }: Range): number[] => {
    const inView = Math.ceil(viewHeight.current / leastRowHeight);
    const first = shown ? Math.max(0, startIndex - SPARE_ROWS) : 0;
    const end = Math.min(count, shown ? startIndex + inView + SPARE_ROWS : inView);
    return Array.from({ length: end - first }, (_, at) => first + at);
  };
  const restedAt = useRef(0);
  const [reuses, setReuses] = useState(false);
  // eslint-disable-next-line react-hooks/incompatible-library -- no memoized child is given the virtualizer's values
  const list = useVirtualizer({
    count: rows.length,
    getScrollElement: () => scroller.current,
    getItemKey: keyAt,
    estimateSize: () => leastRowHeight,
    rangeExtractor: drawnOf,
    // New rows are drawn between frames. Only a gap in the view holds a frame up.
    useFlushSync: false,
    onChange: (own, scrolled) => {
      if (!own.isScrolling) restedAt.current = own.scrollOffset ?? 0;
      const far = Math.abs((own.scrollOffset ?? 0) - restedAt.current) > viewHeight.current;
      // The focus would pass to another row with its element.
      setReuses(far && !scroller.current?.contains(document.activeElement));
      if (scrolled && hasGap(own)) flushSync(() => noteGap({ listKey }));
    },
    directDomUpdates: true,
    directDomUpdatesMode: 'position',
    observeElementRect: (own, report) =>
      observeElementRect(own, (rect) => {
        viewHeight.current = rect.height;
        report(rect);
      }),
    // Asking each row its height as it is attached would lay the page out again for each.
    measureElement: (row, entry, own): number =>
      (entry && measureElement(row, entry, own)) ||
      (own.itemSizeCache.get(own.options.getItemKey(own.indexFromElement(row))) ?? leastRowHeight),
  });
  const items = list.getVirtualItems();

  const isScrolled = Boolean(list.scrollOffset);
  const backToTop = useEffectEvent(() => isScrolled && list.scrollToOffset(0));
  useLayoutEffect(() => void backToTop(), [listKey]);

  // New rows are laid out and measured at once, or the next frame would have that to do on top of its painting.
  const measureNew = useEffectEvent(() =>
    items
      .filter(({ key }) => !list.itemSizeCache.has(key))
      .map(({ key, index }) => [index, list.elementsCache.get(key)?.clientHeight] as const)
      .forEach(([index, height]) => height && list.resizeItem(index, height)),
  );
  const [first, last] = [items[0]?.index, items.at(-1)?.index];
  useLayoutEffect(() => void (isScrolled && measureNew()), [isScrolled, first, last]);

  const atEnd = (last ?? -1) === rows.length - 1;
  const reachEnd = useEffectEvent(onEndReached);
  useEffect(() => {
    if (atEnd) reachEnd();
  }, [atEnd, rows.length, listKey]);

  return (
    <div style={styles.frame}>
      {/* On a ground of its own the browser keeps all rows in one layer. */}
      <div ref={scroller} {...cssOf([pane, scrolling, groundOf(colors.background)])}>
        <div ref={list.containerRef} style={styles.rows}>
          <PlacedRows
            items={items}
            reuses={reuses}
            measure={list.measureElement}
            renderAt={(index) => renderRow(rows[index] as Row)}
          />
        </div>
        {rows.length === 0 && empty}
        {footer}
      </div>
    </div>
  );
}

const { scrolling } = StyleSheet.create({
  scrolling: webStyle({
    display: 'flex',
    flexDirection: 'column',
    overflowX: 'hidden',
    overflowY: 'auto',
    willChange: 'scroll-position',
  }),
});

const styles = {
  frame: { position: 'relative', flex: 1 },
  rows: { position: 'relative', flexShrink: 0 },
} satisfies Record<string, CSSProperties>;
