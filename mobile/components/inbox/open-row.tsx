import { router, type Href } from 'expo-router';
import { createContext, use, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useOpenDetail } from '@/components/navigation/split-view';

type Open = (href: Href) => void;

const Opener = createContext<Open>((href) => router.push(href, { withAnchor: true }));

/** Follows the route on behalf of all rows, which would otherwise each be drawn again when one is opened. */
export function RowOpener({ children }: { children: ReactNode }): ReactElement {
  const openDetail = useOpenDetail();
  const latest = useRef(openDetail);
  useEffect(() => {
    latest.current = openDetail;
  });
  const [open] = useState<Open>(() => (href: Href) => latest.current(href));
  return <Opener value={open}>{children}</Opener>;
}

export const useOpenRow = (): Open => use(Opener);
