'use dom';

import type { DOMProps } from 'expo/dom';
import type { ReactElement } from 'react';
import { Pages } from './pages';
import type { PagesProps, ReadPart } from './types';

interface WebViewPagesProps extends PagesProps {
  /** A web view may not read the app's files, so they cross to it in pieces, as base64. */
  readPiece(part: string, position: number, length: number): Promise<string>;
  dom?: DOMProps;
}

const PIECE_BYTES = 768 * 1024;

export default function WebViewPages({ readPiece, dom: _dom, ...pages }: WebViewPagesProps): ReactElement {
  const read: ReadPart = async (part) => {
    const pieces: Uint8Array<ArrayBuffer>[] = [];
    for (let more = true; more;) {
      const text = atob(await readPiece(part, pieces.length * PIECE_BYTES, PIECE_BYTES));
      pieces.push(new Uint8Array(text.length).map((_, at) => text.charCodeAt(at)));
      more = text.length === PIECE_BYTES;
    }
    return new Uint8Array(await new Blob(pieces).arrayBuffer());
  };
  return <Pages {...pages} read={read} />;
}
