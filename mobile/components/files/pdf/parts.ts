// The files that pdf.js asks for while it draws. They ship with the app, so it needs no network.
import { Asset } from 'expo-asset';
import { DOCUMENT, WORKER } from './types';

const assets = new Map<string, number>([
  [WORKER, require('pdfjs-dist/legacy/build/pdf.worker.min.mjs')],
  // Office scanners write JBIG2, fax and JPEG 2000 images.
  ['jbig2.wasm', require('pdfjs-dist/wasm/jbig2.wasm')],
  ['openjpeg.wasm', require('pdfjs-dist/wasm/openjpeg.wasm')],
  // The two standard fonts that no system font can stand in for.
  ['FoxitSymbol.pfb', require('pdfjs-dist/standard_fonts/FoxitSymbol.pfb')],
  ['FoxitDingbats.pfb', require('pdfjs-dist/standard_fonts/FoxitDingbats.pfb')],
]);

export async function addressOf(part: string, documentUri: string): Promise<string> {
  if (part === DOCUMENT) return documentUri;
  const module = assets.get(part);
  if (module === undefined) throw new Error(`${part} is not part of the app`);
  const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
  return localUri ?? uri;
}
