import { useEffect, useEffectEvent, useState, type ComponentType, type ReactElement } from 'react';
import { addressOf } from './parts';
import type { PagesProps, ReadPart } from './types';

type Pages = ComponentType<PagesProps & { read: ReadPart }>;

export function PdfSurface({ uri, ...pages }: PagesProps & { uri: string }): ReactElement | null {
  const [loaded, setLoaded] = useState<{ Pages: Pages }>();
  const fail = useEffectEvent(() => pages.onProblem('unreadable'));
  // pdf.js is larger than the rest of the app, so it is fetched when the first PDF is opened.
  useEffect(() => void loadPages().then(setLoaded, () => fail()), []);
  const read: ReadPart = async (part) =>
    new Uint8Array(await (await fetch(await addressOf(part, uri))).arrayBuffer());
  return loaded ? <loaded.Pages {...pages} read={read} /> : null;
}

const loadPages = async (): Promise<{ Pages: Pages }> => import('./pages');
