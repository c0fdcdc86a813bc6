import { z } from 'zod';
import { instant } from '../basics/fields';
import { limits } from '../basics/limits';
import { invalid, Refusal } from '../basics/refusal';
import { countCodePoints, isStorable } from '../basics/text';

export const attachmentSchema = z
  .object({
    id: z.string(),
    documentId: z.string().nullable(),
    taskId: z.string().nullable(),
    fileName: z.string(),
    mimeType: z.string(),
    sizeBytes: z.int(),
    sha256: z.string(),
    storagePath: z.string().describe('A key in the file store, never a URL'),
    uploadedBy: z.string().nullable().describe("Null for another organization's people"),
    uploadedAt: instant,
    afterApproval: z.boolean(),
    sentByDefault: z.boolean().describe('Ticked at first in a hand-off by this viewer'),
    removable: z.boolean(),
  })
  .meta({ id: 'Attachment' });
export type Attachment = z.infer<typeof attachmentSchema>;

const officeXml = 'application/vnd.openxmlformats-officedocument';

/** The allowed extensions, each with its media type. */
export const allowedFileTypes = {
  pdf: 'application/pdf',
  jpg: 'image/jpeg',
  jpeg: 'image/jpeg',
  png: 'image/png',
  gif: 'image/gif',
  webp: 'image/webp',
  heic: 'image/heic',
  heif: 'image/heif',
  tif: 'image/tiff',
  tiff: 'image/tiff',
  bmp: 'image/bmp',
  doc: 'application/msword',
  docx: `${officeXml}.wordprocessingml.document`,
  xls: 'application/vnd.ms-excel',
  xlsx: `${officeXml}.spreadsheetml.sheet`,
  ppt: 'application/vnd.ms-powerpoint',
  pptx: `${officeXml}.presentationml.presentation`,
  odt: 'application/vnd.oasis.opendocument.text',
  ods: 'application/vnd.oasis.opendocument.spreadsheet',
  odp: 'application/vnd.oasis.opendocument.presentation',
  rtf: 'application/rtf',
} as const;
export type FileExtension = keyof typeof allowedFileTypes;

const extensions = Object.keys(allowedFileTypes) as FileExtension[];

export function allowedExtension(fileName: string): FileExtension | undefined {
  const name = fileName.trimEnd().toLowerCase();
  return extensions.find((extension) => name.endsWith(`.${extension}`));
}

export const fileTooLarge = (): Refusal =>
  new Refusal(413, 'file_too_large', 'File is too large: the size limit is 25 MB');

export const fileTypeNotAllowed = (): Refusal =>
  new Refusal(415, 'file_type_not_allowed', 'File type not allowed');

/** What can be told without reading the content; the device checks it before a byte is sent. */
export function fileRefusal({
  fileName,
  sizeBytes,
}: {
  fileName: string;
  sizeBytes: number;
}): Refusal | null {
  if (sizeBytes > limits.fileBytes) return fileTooLarge();
  if (!allowedExtension(fileName)) return fileTypeNotAllowed();
  if (!isStorable(fileName)) return invalid('file', 'The file name has a character that cannot be stored');
  if (countCodePoints(fileName.normalize('NFC')) > limits.fileName)
    return invalid('file', `A file name has at most ${limits.fileName} characters`);
  return sizeBytes === 0 ? invalid('file', `"${fileName}" is empty`) : null;
}

/** Refuses one more file where there are `count` already. */
export const fileCountRefusal = (count: number): Refusal | null =>
  count >= limits.files ? invalid('file', `At most ${limits.files} files can be attached`) : null;
