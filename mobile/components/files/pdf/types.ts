/** `incomplete`: it is shown, but needs a character map or a decoder that the app does not carry. */
export type PdfProblem = 'locked' | 'unreadable' | 'incomplete';

export interface PdfPosition {
  page: number;
  pages: number;
}

/** Plain values and callbacks only, since on a phone they cross into a web view. */
export interface PagesProps {
  name: string;
  password: string | undefined;
  zoom: number;
  /** The colour behind the pages. */
  ground: string;
  onZoom(zoom: number): void;
  onPosition(position: PdfPosition): void;
  onProblem(problem: PdfProblem): void;
}

/** Reads `DOCUMENT`, or one of pdf.js's own files by its name. */
export type ReadPart = (part: string) => Promise<Uint8Array<ArrayBuffer>>;

export const DOCUMENT = 'document';
export const WORKER = 'pdf.worker.min.mjs';
