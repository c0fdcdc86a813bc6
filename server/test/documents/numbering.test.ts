import { afterEach, expect, test } from 'vitest';
import { createOrganization, draft } from '../support/office';
import { useServer } from '../support/use-server';

const server = useServer();
afterEach(() => server.clock.reset());

const letter = { title: 'Budget request', direction: 'incoming', docType: 'letter', priority: 'normal' };
const numberOf = ({ refNo }: { refNo: string }) => refNo.split('-')[2];

test('50 drafts saved at once, one of them twice, get 00001 to 00050 once each', async () => {
  const { admin } = await createOrganization(server.url);
  const keys = [...Array(50).keys(), 7];
  const replies = await Promise.all(
    keys.map((key) => admin.send('POST', '/documents', letter, { 'idempotency-key': `k${key}` })),
  );
  expect(replies.map((reply) => reply.status)).toEqual(keys.map(() => 201));
  expect(replies[50]!.body.id).toBe(replies[7]!.body.id);
  expect((await admin.all('/inbox')).map(numberOf).sort()).toEqual(
    [...Array(50).keys()].map((n) => String(n + 1).padStart(5, '0')),
  );
});

test("a refused create uses no number, and a deleted draft's number is not used again", async () => {
  const { admin } = await createOrganization(server.url);
  const first = await draft(admin);
  expect(await admin.status('POST', '/documents', { ...letter, deadline: '2001-01-01' })).toBe(422);
  await admin.delete(`/documents/${first.id}`);
  expect(numberOf(await draft(admin))).toBe('00002');
  expect((await admin.get('/audit')).items[0]).toMatchObject({
    action: 'draft_deleted',
    subject: first.refNo,
  });
});

test('an office at 1340 on paper continues at 01341, and cannot go back', async () => {
  const { admin, id } = await createOrganization(server.url);
  await admin.patch(`/organizations/${id}`, { nextNumber: 1341 });
  expect(numberOf(await draft(admin))).toBe('01341');
  expect(await admin.status('PATCH', `/organizations/${id}`, { nextNumber: 1000 })).toBeGreaterThanOrEqual(
    409,
  );
  expect(numberOf(await draft(admin))).toBe('01342');
});

test.each([
  ['2026-12-31T17:30:00Z', 'Asia/Bangkok', 2027],
  ['2027-01-01T02:00:00Z', 'America/Bogota', 2026],
])('a draft at %s in %s is numbered in %i', async (instant, timeZone, year) => {
  server.clock.set(instant);
  const { admin, code } = await createOrganization(server.url, { timeZone });
  expect((await draft(admin)).refNo).toBe(`${code}-${year}-00001`);
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'a deadline saved three times in %s stays the same date',
  async (timeZone) => {
    const { admin } = await createOrganization(server.url, { timeZone });
    let document = await draft(admin, { deadline: '2999-03-01' });
    for (const title of ['Second', 'Third'])
      document = await admin.patch(`/documents/${document.id}`, { title, deadline: document.deadline });
    expect(await admin.get(`/documents/${document.id}`)).toMatchObject({
      deadline: '2999-03-01',
      dueOn: '2999-03-01',
    });
  },
);
