import { getDocument, GlobalWorkerOptions, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { DOCUMENT, WORKER, type ReadPart } from './types';

interface Opening {
  read: ReadPart;
  password: string | undefined;
  /** Closes the document and ends its worker. */
  signal: AbortSignal;
  onMissingPart(): void;
}

export async function openPdf({ read, password, signal, onMissingPart }: Opening): Promise<PDFDocumentProxy> {
  GlobalWorkerOptions.workerSrc ||= URL.createObjectURL(
    new Blob([await read(WORKER)], { type: 'text/javascript' }),
  );
  const data = await read(DOCUMENT);
  if (signal.aborted) throw new Error('The viewer was closed');

  class BinaryDataFactory {
    fetch = ({ filename }: { filename: string }): Promise<Uint8Array> =>
      read(filename).catch((error) => {
        onMissingPart();
        throw error;
      });
  }
  const task = getDocument({
    data,
    password,
    BinaryDataFactory,
    useWorkerFetch: false,
    useSystemFonts: true,
    isEvalSupported: false,
  });
  signal.addEventListener('abort', () => void task.destroy());
  return task.promise;
}
