import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { draft, fileBody, route, toUser, type Client } from '../support/office';
import { pdf, pdfOfSize } from './samples';
import { download, filesOnDisk, send, withOffice } from './support';

const setting = withOffice();
const LIMIT = 26_214_400;
const CLOSING = '\r\n--edge--\r\n';
const patiently = { timeout: 30_000 };

/** An upload that has sent the start of its file, and goes on only when told to. */
function beginUpload(
  { url, token }: Client,
  { id }: { id: string },
  headers = {},
  name = 'filename="a.pdf"',
) {
  const upload = request(`${url}/documents/${id}/attachments`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=edge',
      ...headers,
    },
  });
  upload.write(`--edge\r\nContent-Disposition: form-data; name="file"; ${name}\r\n\r\n`);
  upload.write(pdf);
  const answer = once(upload, 'response').then(async (event) => {
    const [response] = event as [IncomingMessage];
    return { status: response.statusCode, body: await json(response) };
  });
  return { upload, answer };
}

const attachmentsOf = async ({ id }: { id: string }) =>
  (await setting.office.clerk.get(`/documents/${id}`)).attachments;

test('a file of exactly 25 MB is kept whole, with its SHA-256', async () => {
  const { clerk } = setting.office;
  const content = pdfOfSize(LIMIT);
  const { status, body } = await send(clerk, await draft(clerk), 'a.pdf', content);
  expect(status).toBe(201);
  expect(body).toMatchObject({
    sizeBytes: LIMIT,
    sha256: createHash('sha256').update(content).digest('hex'),
  });
  expect((await download(clerk, body)).body.equals(content)).toBe(true);
});

test.each([
  ['one byte more', 'a.pdf', LIMIT + 1],
  ['30 MB of a type that is not allowed', 'a.exe', 30 * 1024 * 1024],
])('%s gets the size error, and leaves no file', async (_case, name, size) => {
  const { clerk } = setting.office;
  const before = await filesOnDisk(setting.server);
  const { status, body } = await send(clerk, await draft(clerk), name, pdfOfSize(size));
  expect([status, body.message]).toEqual([413, expect.stringContaining('25 MB')]);
  expect(await filesOnDisk(setting.server)).toBe(before);
});

test.each(['keep-alive', 'close'])(
  'a sender can finish sending and then read the refusal (%s)',
  async (connection) => {
    const { clerk } = setting.office;
    const { upload, answer } = beginUpload(clerk, await draft(clerk), { connection });
    // Drains are no longer reported once the answer has come, so everything is written at once.
    upload.end(Buffer.concat([Buffer.alloc(2 * LIMIT), Buffer.from(CLOSING)]));
    await once(upload, 'finish');
    expect((await answer).status).toBe(413);
  },
);

test('someone who cannot attach is refused before the file has arrived', async () => {
  const { clerk, manager, staff } = setting.office;
  const document = await route(clerk, await draft(clerk), [toUser(manager)]);
  for (const [sender, status] of [
    [staff, 404],
    [clerk, 409],
  ] as const) {
    const { upload, answer } = beginUpload(sender, document);
    expect((await answer).status).toBe(status);
    upload.destroy();
  }
});

test('an empty file is refused by name', async () => {
  const { clerk } = setting.office;
  const { status, body } = await send(clerk, await draft(clerk), 'blank scan.pdf', '');
  expect([status, body.message]).toEqual([422, expect.stringContaining('blank scan.pdf')]);
});

test('a file name has at most 255 characters', async () => {
  const { clerk } = setting.office;
  const document = await draft(clerk);
  expect((await send(clerk, document, `${'ệ'.repeat(251)}.pdf`)).status).toBe(201);
  expect((await send(clerk, document, `${'ệ'.repeat(252)}.pdf`)).status).toBe(422);
});

test('a name arrives intact in the encoded form that phones send', async () => {
  const { clerk } = setting.office;
  const { upload, answer } = beginUpload(
    clerk,
    await draft(clerk),
    {},
    `filename*=UTF-8''${encodeURIComponent('Đề nghị 5%.pdf')}`,
  );
  upload.end(CLOSING);
  expect((await answer).body).toMatchObject({ fileName: 'Đề nghị 5%.pdf' });
});

test('a body that is not one file named "file" is refused', async () => {
  const { clerk } = setting.office;
  const document = await draft(clerk);
  const before = await filesOnDisk(setting.server);
  const two = fileBody();
  two.append('file', new Blob([pdf]), 'b.pdf');
  const misnamed = new FormData();
  misnamed.append('upload', new Blob([pdf]), 'a.pdf');
  const text = new FormData();
  text.append('file', 'a.pdf');
  for (const body of [undefined, { file: 'a.pdf' }, two, misnamed, text])
    expect(await clerk.status('POST', `/documents/${document.id}/attachments`, body)).toBe(422);
  expect(await filesOnDisk(setting.server)).toBe(before);
});

test('the cap of 20 holds when 30 files are sent at once', async () => {
  const { clerk } = setting.office;
  const document = await draft(clerk);
  const before = await filesOnDisk(setting.server);
  const replies = await Promise.all(Array.from({ length: 30 }, () => send(clerk, document)));
  expect(replies.map(({ status }) => status).sort()).toEqual([
    ...Array(20).fill(201),
    ...Array(10).fill(422),
  ]);
  expect(await attachmentsOf(document)).toHaveLength(20);
  expect(await filesOnDisk(setting.server)).toBe(before + 20);
});

test('a repeated upload is kept once, also after the document has moved on', async () => {
  const { clerk, manager } = setting.office;
  const document = await draft(clerk);
  const before = await filesOnDisk(setting.server);
  const repeat = (content = pdf) => send(clerk, document, 'a.pdf', content, 'the-one-upload');
  const replies = await Promise.all([repeat(), repeat(), repeat()]);
  await route(clerk, document, [toUser(manager)]);
  replies.push(await repeat());

  const [{ id }] = await attachmentsOf(document);
  expect(replies.map(({ status, body }) => [status, body.id])).toEqual(Array(4).fill([201, id]));
  expect((await repeat(pdfOfSize(5_000))).body.code).toBe('key_reused');
  expect(await filesOnDisk(setting.server)).toBe(before + 1);
});

test('an upload whose connection is cut leaves nothing', async () => {
  const { clerk } = setting.office;
  const document = await draft(clerk);
  const before = await filesOnDisk(setting.server);
  const { upload, answer } = beginUpload(clerk, document);
  await expect.poll(() => filesOnDisk(setting.server), patiently).toBe(before + 1);
  upload.destroy();
  await expect(answer).rejects.toThrow();
  await expect.poll(() => filesOnDisk(setting.server), patiently).toBe(before);
  expect(await attachmentsOf(document)).toEqual([]);
});

test('a body that ends before its file does is refused', async () => {
  const { clerk } = setting.office;
  const document = await draft(clerk);
  const before = await filesOnDisk(setting.server);
  const { upload, answer } = beginUpload(clerk, document);
  upload.end();
  expect((await answer).status).toBe(400);
  expect(await filesOnDisk(setting.server)).toBe(before);
});

test('an upload that a route overtakes is refused, and leaves no file', async () => {
  const { clerk, manager } = setting.office;
  const document = await draft(clerk);
  const before = await filesOnDisk(setting.server);
  const { upload, answer } = beginUpload(clerk, document);
  await expect.poll(() => filesOnDisk(setting.server), patiently).toBe(before + 1);
  await route(clerk, document, [toUser(manager)]);
  upload.end(CLOSING);
  expect(await answer).toMatchObject({ status: 409, body: { message: 'This document has moved on' } });
  expect(await filesOnDisk(setting.server)).toBe(before);
});
