import { open, type FileHandle } from 'node:fs/promises';
import { allowedExtension, type FileExtension } from '@docflow/domain';
import { fileTypeFromFile } from 'file-type';
import { COMPOUND_SIGNATURE, topStreams } from './compound-file';
import { ZIP_SIGNATURE, zipNames } from './zip-names';

type Kind = FileExtension | undefined;

// Readers look this far from each end for a PDF's header and its end mark.
const WINDOW = 1024;

const packagedKinds: [FileExtension, mainPart: RegExp][] = [
  ['docx', /^word\/document\d*\.xml$/],
  ['xlsx', /^xl\/workbook\d*\.xml$/],
  ['pptx', /^ppt\/presentation\d*\.xml$/],
];

function compoundKind(streams: Set<string>, fileName: string): Kind {
  if (streams.has('worddocument')) return 'doc';
  if (streams.has('workbook') || streams.has('book')) return 'xls';
  if (streams.has('powerpoint document')) return 'ppt';
  if (!streams.has('encryptioninfo') || !streams.has('encryptedpackage')) return undefined;
  // A password hides which kind of Office file it is, so there the name decides.
  return packagedKinds.find(([kind]) => kind.startsWith(allowedExtension(fileName) ?? ''))?.[0] ?? 'docx';
}

async function zippedKind(path: string): Promise<Kind> {
  const names = await zipNames(path);
  if (names.includes('mimetype')) return allowedExtension(`.${(await fileTypeFromFile(path))?.ext}`);
  // A macro project makes it a docm, xlsm or pptm, whatever it is called.
  if (!names.includes('[content_types].xml') || names.some((name) => name.endsWith('vbaproject.bin')))
    return undefined;
  return packagedKinds.find(([, mainPart]) => names.some((name) => mainPart.test(name)))?.[0];
}

/** Mail gateways and scanners put a few bytes first. A page or a script that mentions the header is no PDF. */
async function isLatePdf(file: FileHandle, start: string): Promise<boolean> {
  const at = start.search(/%PDF-\d\.\d\s/);
  if (at < 0 || /<[a-z!?]|#!|@echo/i.test(start.slice(0, at))) return false;
  const { size } = await file.stat();
  const { buffer } = await file.read(Buffer.alloc(WINDOW), 0, WINDOW, Math.max(0, size - WINDOW));
  return buffer.includes('%%EOF') || /\s\d+ \d+ obj\b/.test(start.slice(at));
}

// Their marks are two or three letters that any text may begin with.
const fullerMarks: Record<string, RegExp> = { gif: /^GIF8[79]a/, bmp: /^BM.{13}\0{3}/s };

async function kindOf(file: FileHandle, path: string, fileName: string): Promise<Kind> {
  const { buffer: head } = await file.read(Buffer.alloc(WINDOW), 0, WINDOW, 0);
  const start = head.toString('latin1');
  if (start.startsWith('%PDF-')) return 'pdf';
  if (head.indexOf(ZIP_SIGNATURE) === 0) return zippedKind(path);
  if (head.indexOf(COMPOUND_SIGNATURE) === 0) return compoundKind(await topStreams(file, head), fileName);
  const { ext } = (await fileTypeFromFile(path)) ?? {};
  if (ext && fullerMarks[ext]?.test(start) !== false)
    return ext === 'apng' ? 'png' : allowedExtension(`.${ext}`);
  return (await isLatePdf(file, start)) ? 'pdf' : undefined;
}

/** What a file really is, if that is one of the allowed types. */
export async function identify(path: string, fileName: string): Promise<Kind> {
  const file = await open(path);
  try {
    return await kindOf(file, path, fileName);
  } catch (error) {
    // Whatever the disk is not to blame for is a file too damaged to be told.
    if (error instanceof Error && 'syscall' in error) throw error;
    return undefined;
  } finally {
    await file.close();
  }
}
