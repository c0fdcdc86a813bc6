import { File } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';
import type { ReactElement } from 'react';
import { addressOf } from './parts';
import type { PagesProps } from './types';
import WebViewPages from './web-view-pages';

export function PdfSurface({ uri, ...pages }: PagesProps & { uri: string }): ReactElement {
  const readPiece = async (part: string, position: number, length: number): Promise<string> => {
    const file = new File(await addressOf(part, uri));
    // Only the older API reads a range as base64, and on Android it throws past the end.
    return position < file.size ? readAsStringAsync(file.uri, { encoding: 'base64', position, length }) : '';
  };
  return (
    <WebViewPages
      {...pages}
      readPiece={readPiece}
      dom={{ scrollEnabled: false, containerStyle: { flex: 1 } }}
    />
  );
}
