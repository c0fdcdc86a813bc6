import { randomBytes } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { allowedFileTypes, type FileExtension } from '@docflow/domain';
import { expect, test } from 'vitest';
import { draft } from '../support/office';
import { lockedPdf } from './locked-pdf';
import {
  compound,
  contentTypes,
  heic,
  openDocument,
  pdf,
  png,
  startingWith,
  streamedZip,
  zip,
} from './samples';
import { download, filesOnDisk, send, withOffice } from './support';

const setting = withOffice();

const after = (start: string, content: Buffer) => Buffer.concat([Buffer.from(start), content]);
const word = { 'word/document.xml': '<document/>' };
const docx = zip({ ...contentTypes, ...word });

function inACircle(file: Buffer) {
  const directory = file.readUInt32LE(48);
  file.writeUInt32LE(directory, (file.readUInt32LE(76) + 1) * 512 + directory * 4);
  file.writeUInt32LE(1, (directory + 1) * 512 + 128 + 68);
  return file;
}

const accepted: [string, string, Uint8Array, FileExtension][] = [
  ['a PDF after a newline', 'a.pdf', after('\n', pdf), 'pdf'],
  ['a PDF after a BOM', 'a.pdf', after('\ufeff', pdf), 'pdf'],
  ['a PDF after ten bytes of text', 'a.pdf', after('ten bytes ', pdf), 'pdf'],
  ['a password-protected PDF', 'a.pdf', lockedPdf('Salaries', 'secret'), 'pdf'],
  ['an extension in capitals', 'SCAN0001.PDF', pdf, 'pdf'],
  ['an image under another allowed extension', 'a.jpg', png(), 'png'],
  ["an iPhone's HEIC photo", 'IMG_0001.HEIC', heic, 'heic'],
  ['a JPEG', 'a.jpeg', startingWith('\xff\xd8\xff\xe0\0\x10JFIF'), 'jpg'],
  ['a GIF', 'a.gif', startingWith('GIF89a'), 'gif'],
  ['a WebP', 'a.webp', startingWith('RIFF\xc8\0\0\0WEBPVP8 '), 'webp'],
  ['a TIFF', 'a.tiff', startingWith('II*\0\x08\0\0\0'), 'tif'],
  ['a BMP', 'a.bmp', startingWith('BM\xc8\0\0\0\0\0\0\0\x36\0\0\0\x28\0\0\0'), 'bmp'],
  ['an RTF letter named .doc', 'a.doc', Buffer.from('{\\rtf1\\ansi Dear Sir}'), 'rtf'],
  ['a docx as Word writes it', 'a.docx', docx, 'docx'],
  [
    'a docx as Word on the web writes it',
    'a.docx',
    zip({ 'word/document2.xml': '<document/>', ...contentTypes }),
    'docx',
  ],
  [
    'a docx as Google Docs writes it, after a large picture',
    'a.docx',
    streamedZip({ 'word/media/image1.png': randomBytes(3_000_000), ...word, ...contentTypes }),
    'docx',
  ],
  ['an xlsx', 'a.xlsx', zip({ ...contentTypes, 'xl/workbook.xml': '<workbook/>' }), 'xlsx'],
  ['a pptx', 'a.pptx', zip({ ...contentTypes, 'ppt/presentation.xml': '<presentation/>' }), 'pptx'],
  ['an odt', 'a.odt', openDocument('text'), 'odt'],
  ['an ods', 'a.ods', openDocument('spreadsheet'), 'ods'],
  ['an odp', 'a.odp', openDocument('presentation'), 'odp'],
  ['a doc', 'a.doc', compound(['1Table', 'Data', 'ObjectPool/_1/Workbook', 'WordDocument']), 'doc'],
  ['a doc whose directory comes after 20 MB', 'a.doc', compound(['Data', 'WordDocument'], 10_000_000), 'doc'],
  ['an xls', 'a.xls', compound(['Workbook']), 'xls'],
  ['a ppt', 'a.ppt', compound(['Current User', 'PowerPoint Document']), 'ppt'],
  ['a password-protected xlsx named .xls', 'a.xls', compound(['EncryptionInfo', 'EncryptedPackage']), 'xlsx'],
];

test.each(accepted)('%s is accepted, and stored unchanged', async (_case, name, content, kind) => {
  const { clerk } = setting.office;
  const { status, body } = await send(clerk, await draft(clerk), name, content);
  expect({ status, mimeType: body.mimeType }).toEqual({ status: 201, mimeType: allowedFileTypes[kind] });
  expect((await download(clerk, body)).body.equals(content)).toBe(true);
});

const refused: [string, string, string | Uint8Array][] = [
  ['a plain zip named .docx', 'a.docx', zip({ 'notes.txt': 'Hello' })],
  ['a zip with a folder called word', 'a.docx', zip(word)],
  ['a zip that holds a PDF', 'a.pdf', zip({ 'a.pdf': pdf })],
  ['a gzipped PDF', 'a.pdf', gzipSync(pdf, { level: 0 })],
  ['a cut-off docx', 'a.docx', docx.subarray(0, 100)],
  [
    'a document with macros named .docx',
    'a.docx',
    zip({ ...contentTypes, ...word, 'word/vbaProject.bin': 'x' }),
  ],
  ['an e-book named .odt', 'a.odt', zip({ mimetype: 'application/epub+zip' })],
  [
    'an installer named .doc',
    'a.doc',
    compound(['\u0005SummaryInformation', '\u4840\u3f7f\u4164\u422f\u4836']),
  ],
  [
    'a mail file with a Word file inside',
    'a.doc',
    compound(['__properties_version1.0', '__attach_0/WordDocument']),
  ],
  ['an old Office container that runs in a circle', 'a.doc', inACircle(compound(['Other']))],
  ['an old Office container with nothing in it', 'a.xls', compound(['Workbook']).subarray(0, 8)],
  ['a program that holds a PDF', 'a.pdf', after('MZ\x90\0', pdf)],
  ['a script that holds a PDF', 'a.pdf', after('#!/bin/sh\ncat <<END\n', pdf)],
  ['a script that mentions the PDF header', 'a.pdf', 'console.log("%PDF-1.7 is the header")'],
  ['HTML that holds a PDF', 'a.pdf', after('<html><script>alert(1)</script>\n', pdf)],
  ['HTML that begins like a bitmap', 'a.bmp', 'BM<html><body>A page, not a picture</body></html>'],
  ['SVG named .png', 'a.png', '<svg xmlns="http://www.w3.org/2000/svg"/>'],
  ['plain text named .pdf', 'a.pdf', 'Dear Sir'],
  ['a PDF named .exe', 'a.pdf.exe', pdf],
  ['a PDF with no extension', 'pdf', pdf],
];

test.each(refused)('%s is refused, and leaves no file', async (_case, name, content) => {
  const { clerk } = setting.office;
  const before = await filesOnDisk(setting.server);
  const { status, body } = await send(clerk, await draft(clerk), name, content);
  expect({ status, message: body.message }).toEqual({ status: 415, message: 'File type not allowed' });
  expect(await filesOnDisk(setting.server)).toBe(before);
});
