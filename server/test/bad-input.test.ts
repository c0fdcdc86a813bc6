import { Validator } from '@seriousme/openapi-schema-validator';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { endpoints } from '../src/api/endpoints';
import { clientOf, createOrganization, draft, type Person } from './support/office';
import { startTestServer, type TestServer } from './support/server';

let server: TestServer;
let admin: Person;
beforeAll(async () => {
  server = await startTestServer();
  ({ admin } = await createOrganization(server.url));
});
afterAll(() => server.close());

const deep = '['.repeat(50_000) + ']'.repeat(50_000);

test.each([
  ['cut off', '{"name":', 400],
  ['with __proto__', '{"__proto__":{"name":"A"}}', 400],
  ['deeply nested', `{"name":${deep}}`, 422],
])('a body that is %s is refused and writes nothing', async (_name, body, status) => {
  const headers = { authorization: `Bearer ${admin.token}`, 'idempotency-key': 'k' };
  expect((await fetch(`${server.url}/departments`, { method: 'POST', headers, body })).status).toBe(status);
  expect(await admin.all('/departments')).toEqual([]);
});

test('a malformed id is not found', async () => {
  for (const { method, path } of endpoints.filter(({ path }) => path.includes(':id')))
    for (const id of ['%00', '%ED%A0%80', 'x'.repeat(300)])
      expect(await admin.status(method, path.replace(':id', id)), path).toBe(404);
});

test('a document out of sight is not found, whatever else is wrong with the call', async () => {
  expect(await admin.status('GET', '/comments?parentType=document&parentId=none&limit=0')).toBe(404);
});

test('a megabyte of accents on one letter is refused, and never normalized', async () => {
  const pile = `a${'\u0301'.repeat(240_000)}${'\u0323'.repeat(240_000)}`;
  const person = { email: 'new@example.org', password: 'a long password', displayName: 'New' };
  for (const field of Object.keys(person)) {
    const { status, body } = await clientOf(server.url).send('POST', '/auth/register', {
      ...person,
      [field]: pile,
    });
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  }
});

test('a bad queued action is refused without stopping the next', async () => {
  const comment = { parentType: 'document', parentId: (await draft(admin)).id, text: 'Fine' };
  const bad = [
    null,
    [],
    'text',
    { ...comment, text: 'a\0' },
    { ...comment, text: '\ud800' },
    { ...comment, parentId: '\0' },
  ];
  const actions = [...bad, comment].map((body, index) => ({
    key: `q${index}`,
    method: 'POST',
    path: '/comments',
    body,
  }));
  const { results } = await admin.post('/sync', { actions, cursor: '\0' });
  expect(results.map(({ status }: { status: number }) => Math.floor(status / 100))).toEqual([
    4, 4, 4, 4, 4, 4, 2,
  ]);
});

test('the API description is valid OpenAPI', async () => {
  expect(await new Validator().validate(await clientOf(server.url).get('/openapi.json'))).toEqual({
    valid: true,
  });
});
