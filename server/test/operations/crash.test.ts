// The full run is `npm run test:crash`, which sets CRASH_KILLS to 20.
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { pulledDocuments } from '@docflow/domain';
import { expect, test, vi } from 'vitest';
import { runSql } from '../support/cluster';
import { docflow, newInstallation, postmasterPid, startDocflow } from '../support/docflow';
import { type Client, createOffice, fileBody, type Office, toUser } from '../support/office';

const KILLS = Number(process.env.CRASH_KILLS ?? 4);
const CLERKS_AT_WORK = 4;
const patience = { timeout: 90_000, interval: 5 };
const sha256 = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex');

/** An office at work, which repeats a call under one key until it is answered, as the app does. */
function startWork({ clerk, manager }: Office) {
  const work = {
    finished: [] as { id: string; sha256: string }[],
    uploading: 0,
    repeats: 0,
    faults: [] as string[],
  };
  const device = { cursor: undefined as string | undefined, states: new Map<string, string>(), resets: 0 };
  let open = true;

  async function insist(what: string, attempt: (key: string) => Promise<{ status: number; body: any }>) {
    for (const key = randomUUID(); ; work.repeats++) {
      const reply = await attempt(key).catch(() => undefined);
      if (reply && reply.status < 300) return reply.body;
      if (reply && reply.status !== 503)
        work.faults.push(`${what}: ${reply.status} ${JSON.stringify(reply.body)}`);
      if (work.faults.length > 20) throw new Error(work.faults.join('\n'));
      await pause(100);
    }
  }
  const post = (who: Client, path: string, body: object) =>
    insist(path, (key) => who.send('POST', path, body, { 'idempotency-key': key }));

  async function uploadSlowly(id: string, bytes: Buffer, key: string) {
    const form = new Response(fileBody('scan.pdf', bytes));
    const whole = Buffer.from(await form.arrayBuffer());
    async function* trickle() {
      for (let at = 0; at < whole.length; at += 50_000)
        yield await pause(10, whole.subarray(at, at + 50_000));
    }
    const headers = {
      ...Object.fromEntries(form.headers),
      authorization: `Bearer ${clerk.token}`,
      'idempotency-key': key,
    };
    work.uploading++;
    const request = { method: 'POST', headers, body: trickle(), duplex: 'half' } as const;
    const response = await fetch(`${clerk.url}/documents/${id}/attachments`, request).finally(
      () => work.uploading--,
    );
    return { status: response.status, body: await response.json() };
  }

  async function handleLetter() {
    const { id } = await post(clerk, '/documents', {
      title: 'Letter',
      direction: 'incoming',
      docType: 'letter',
      priority: 'normal',
    });
    const bytes = Buffer.concat([Buffer.from('%PDF-1.4\n'), randomBytes(400_000)]);
    await insist('upload', (key) => uploadSlowly(id, bytes, key));
    await post(clerk, `/documents/${id}/route`, { recipients: [toUser(manager)] });
    await insist('queue', async (key) => {
      const actions = [
        {
          key: `${key}-1`,
          method: 'POST',
          path: '/comments',
          body: { parentType: 'document', parentId: id, text: 'Seen' },
        },
        { key: `${key}-2`, method: 'POST', path: `/documents/${id}/approve` },
      ];
      const reply = await manager.send('POST', '/sync', { cursor: device.cursor, actions });
      return {
        ...reply,
        status: reply.body.results?.find(({ status }) => status >= 300)?.status ?? reply.status,
      };
    });
    work.finished.push({ id, sha256: sha256(bytes) });
  }

  async function pull() {
    const changes = await post(manager, '/sync', { cursor: device.cursor });
    if (changes.reset && device.cursor) device.resets++;
    for (const { document } of pulledDocuments(changes)) device.states.set(document.id, document.state);
    device.cursor = changes.cursor;
    await (changes.more ? pull() : pause(50));
  }

  const loops = [pull, ...Array(CLERKS_AT_WORK).fill(handleLetter)].map(async (job) => {
    while (open) await job();
  });
  const finish = async () => {
    open = false;
    await Promise.all(loops);
    await pull();
  };
  return { work, device, finish };
}

test(
  `through ${KILLS} kills in mid-upload, nothing confirmed is lost or doubled and service resumes`,
  async ({ annotate }) => {
    const env = { ...(await newInstallation()), LOG_LEVEL: 'error' };
    const databaseUrl = `postgresql:///postgres?user=docflow&host=${env.DATA_DIR}/postgres`;
    let server = await startDocflow(env);
    const office = await createOffice(server.url);
    const { work, device, finish } = startWork(office);

    const killPostgres = () => process.kill(postmasterPid(env.DATA_DIR), 'SIGKILL');
    // Only the server is started again from here, as a service manager would; it looks after PostgreSQL.
    const killServer = async () => (server = await server.stop('SIGKILL').then(() => startDocflow(env)));
    const killWalWriter = async () => {
      const [{ pid }] = await runSql(
        databaseUrl,
        "select pid from pg_stat_activity where backend_type = 'walwriter'",
      );
      process.kill(pid, 'SIGKILL');
    };
    const kills = [killServer, killPostgres, killWalWriter, () => killPostgres() && killServer()];

    const workResumes = async () => {
      const target = work.finished.length + 2 * CLERKS_AT_WORK;
      await vi.waitUntil(() => work.finished.length >= target && work.uploading > 0, patience);
    };
    for (let round = 0; round < KILLS; round++) {
      await workResumes();
      await kills[round % kills.length]!();
    }
    await workResumes();
    await finish();

    const { manager, clerk } = office;
    const sent = await clerk.all('/inbox?tab=sent');
    const numbers = sent.map(({ refNo }) => Number(refNo.split('-').at(-1))).sort((a, b) => a - b);
    expect(numbers).toEqual(work.finished.map((_, index) => index + 1));
    expect(await clerk.all('/inbox?tab=documents')).toEqual([]);
    expect(await manager.all('/notifications')).toHaveLength(work.finished.length);
    for (const letter of work.finished) {
      const { attachments } = await manager.get(`/documents/${letter.id}`);
      expect(attachments).toHaveLength(1);
      expect(sha256(await manager.get(`/attachments/${attachments[0].id}/content`))).toBe(letter.sha256);
      expect((await manager.get(`/documents/${letter.id}/timeline`)).items).toMatchObject([
        { action: 'route' },
        { action: 'approve' },
      ]);
      expect(await manager.all(`/comments?parentType=document&parentId=${letter.id}`)).toHaveLength(1);
      expect(device.states.get(letter.id)).toBe('approved');
    }
    expect(await docflow(['verify'], env)).toMatchObject({
      code: 0,
      stdout: expect.stringMatching(`^${sent.length} files`),
    });
    expect(work.faults).toEqual([]);
    await annotate(`${sent.length} letters, ${work.repeats} repeated calls, ${device.resets} fresh syncs`);
  },
  120_000 + KILLS * 30_000,
);
