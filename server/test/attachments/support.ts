import { readdir } from 'node:fs/promises';
import { afterAll, beforeAll } from 'vitest';
import { createOffice, fileBody, type Client, type Office } from '../support/office';
import { startTestServer, type TestServer } from '../support/server';

export function withOffice() {
  const setting = {} as { server: TestServer; office: Office };
  beforeAll(async () => {
    setting.server = await startTestServer();
    setting.office = await createOffice(setting.server.url);
  });
  afterAll(() => setting.server.close());
  return setting;
}

export const send = (
  holder: Client,
  { id }: { id: string },
  name?: string,
  content?: string | Uint8Array,
  key?: string,
) =>
  holder.send(
    'POST',
    `/documents/${id}/attachments`,
    fileBody(name, content),
    key ? { 'idempotency-key': key } : {},
  );

export const download = (reader: Client, { id }: { id: string }) =>
  reader.send('GET', `/attachments/${id}/content`);

/** How many files the server has on its disk, whole or not. */
export async function filesOnDisk({ files }: TestServer) {
  const names = await readdir(files.incomingDir);
  for await (const { key } of files.keys()) names.push(key);
  return names.length;
}
