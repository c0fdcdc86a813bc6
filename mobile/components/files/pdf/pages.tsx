// Plain DOM, so that the same code draws in a browser and in a phone's web view.
import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { size, space } from '@/constants/theme';
import { usePinch } from '../zoom';
import { openPdf } from './open-pdf';
import { Page, shapeOf } from './page';
import type { PagesProps, ReadPart } from './types';

interface Opened {
  pdf: PDFDocumentProxy;
  usualShape: number;
}

/** The pages at the top, at the reading line and at the foot of the view. */
function pagesInView({ firstElementChild, scrollTop, scrollHeight, clientHeight }: HTMLElement): number[] {
  const sheets = Array.from(firstElementChild?.children ?? []) as HTMLElement[];
  // The reading line moves down the view, so that the first and the last page both get their turn.
  const read = scrollTop / Math.max(1, scrollHeight - clientHeight);
  return [0, read, 1].map((share) =>
    Math.max(1, sheets.filter(({ offsetTop }) => offsetTop <= scrollTop + share * clientHeight).length),
  );
}

export function Pages(props: PagesProps & { read: ReadPart }): ReactElement {
  const { name, password, zoom, ground, read, onZoom, onPosition, onProblem } = props;
  const view = useRef<HTMLDivElement>(null);
  const centre = useRef<{ x: number; y: number }>(undefined);
  const [opened, setOpened] = useState<Opened>();
  const [room, setRoom] = useState(0);
  const [[first = 1, page = 1, last = 1], setInView] = useState<number[]>([]);
  const pinch = usePinch(zoom, onZoom);
  const width = Math.floor(Math.min(room - 2 * space.sm, size.content) * zoom);

  const open = useEffectEvent((signal: AbortSignal) =>
    openPdf({ read, password, signal, onMissingPart: () => onProblem('incomplete') })
      .then(async (pdf) => setOpened({ pdf, usualShape: shapeOf(await pdf.getPage(1)) }))
      .catch(
        (error: Error) =>
          signal.aborted || onProblem(error.name === 'PasswordException' ? 'locked' : 'unreadable'),
      ),
  );
  useEffect(() => {
    const stop = new AbortController();
    void open(stop.signal);
    const observer = new ResizeObserver(([entry]) => setRoom(entry?.contentRect.width ?? 0));
    if (view.current) observer.observe(view.current);
    return () => {
      stop.abort();
      observer.disconnect();
    };
  }, []);

  const report = useEffectEvent(onPosition);
  useEffect(() => void (opened && report({ page, pages: opened.pdf.numPages })), [opened, page]);

  const follow = (element: HTMLElement): void => {
    const { scrollLeft, scrollTop, scrollWidth, scrollHeight, clientWidth, clientHeight } = element;
    const y = scrollTop && (scrollTop + clientHeight / 2) / scrollHeight;
    centre.current = { x: (scrollLeft + clientWidth / 2) / scrollWidth, y };
    setInView(pagesInView(element));
  };
  // Zooming or turning the device keeps the same spot in the middle.
  useLayoutEffect(() => {
    const element = view.current;
    if (!element) return;
    const { x, y } = centre.current ?? { x: 0, y: 0 };
    element.scrollTo(
      x * element.scrollWidth - element.clientWidth / 2,
      y * element.scrollHeight - element.clientHeight / 2,
    );
    follow(element);
  }, [width, opened]);

  const numbers = Array.from(
    { length: opened && width > 0 ? opened.pdf.numPages : 0 },
    (_, index) => index + 1,
  );
  return (
    <div
      ref={view}
      role="document"
      aria-label={name}
      tabIndex={0}
      style={{ ...styles.view, background: ground }}
      onScroll={({ currentTarget }) => follow(currentTarget)}
      {...pinch}
    >
      <div style={styles.column}>
        {opened &&
          numbers.map((number) => (
            <Page
              key={number}
              {...opened}
              number={number}
              width={width}
              near={number >= first - 1 && number <= last + 1}
              onFail={() => onProblem('incomplete')}
            />
          ))}
      </div>
    </div>
  );
}

const styles = {
  view: {
    position: 'absolute',
    inset: 0,
    overflowX: 'auto',
    overflowY: 'scroll',
    touchAction: 'pan-x pan-y',
  },
  column: { display: 'grid', gap: space.sm, padding: space.sm, width: 'max-content', margin: '0 auto' },
} satisfies Record<string, CSSProperties>;
