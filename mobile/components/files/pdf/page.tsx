import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { palettes, shadow } from '@/constants/theme';

// Safari draws nothing on a canvas past 16 million pixels, and a few pages are held at once.
const MOST_PIXELS = 8_000_000;
// A pinch or a fast scroll passes through sizes and pages that need no drawing.
const SETTLE_MS = 80;

async function draw(page: PDFPageProxy, width: number, signal: AbortSignal): Promise<HTMLCanvasElement> {
  const natural = page.getViewport({ scale: 1 });
  const sharp = (width * devicePixelRatio) / natural.width;
  const viewport = page.getViewport({
    scale: Math.min(sharp, Math.sqrt(MOST_PIXELS / natural.width / natural.height)),
  });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: viewport.width,
    height: viewport.height,
  });
  canvas.style.cssText = 'display: block; width: 100%; height: 100%; object-fit: contain';
  const task = page.render({ canvas, viewport });
  signal.addEventListener('abort', () => task.cancel());
  const [{ items }] = await Promise.all([page.getTextContent(), task.promise]);
  // What a screen reader reads in place of the drawing.
  canvas.textContent = items
    .map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : ''))
    .join('');
  return canvas;
}

interface PageProps {
  pdf: PDFDocumentProxy;
  number: number;
  width: number;
  /** Width over height, until the page's own is known. */
  usualShape: number;
  /** Only pages near the view are drawn, so a long file takes no more memory than a short one. */
  near: boolean;
  onFail(): void;
}

export function Page({ pdf, number, width, usualShape, near, onFail }: PageProps): ReactElement {
  const sheet = useRef<HTMLDivElement>(null);
  const [shape, setShape] = useState(usualShape);
  const fail = useEffectEvent(onFail);

  useEffect(() => {
    if (!near) return sheet.current?.replaceChildren();
    const stop = new AbortController();
    const show = async (): Promise<void> => {
      const page = await pdf.getPage(number);
      if (stop.signal.aborted) return;
      setShape(shapeOf(page));
      stop.signal.addEventListener('abort', () => page.cleanup());
      const canvas = await draw(page, width, stop.signal);
      if (!stop.signal.aborted) sheet.current?.replaceChildren(canvas);
    };
    const timer = setTimeout(() => show().catch(() => stop.signal.aborted || fail()), SETTLE_MS);
    return () => {
      clearTimeout(timer);
      stop.abort();
    };
  }, [pdf, number, width, near]);

  const paper = { width, height: width / shape, background: palettes.light.paper, boxShadow: shadow.card };
  return <div ref={sheet} style={paper} />;
}

export function shapeOf(page: PDFPageProxy): number {
  const { width, height } = page.getViewport({ scale: 1 });
  return width / height;
}
