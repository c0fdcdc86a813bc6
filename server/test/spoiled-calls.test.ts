// Takes a valid call on each route, and spoils one value of it at a time.
import { randomUUID } from 'node:crypto';
import { errorSchema } from '@docflow/domain';
import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { z } from 'zod';
import type { Endpoint } from '../src/api/endpoint';
import { endpoints } from '../src/api/endpoints';
import { cursorAfter } from '../src/api/paging';
import { useServer } from './support/use-server';
import { validCalls, type ValidCall } from './support/valid-calls';

// Bad values are kept as JSON text, since some are too deep for `JSON.stringify`.
const json = (...values: unknown[]) => values.map((value) => JSON.stringify(value));
const ALWAYS = [...json(null, {}, 'a\0b'), '1e999', '['.repeat(20_000) + ']'.repeat(20_000)];
const TEXTS = json('\ud800', "../'%", 'x'.repeat(20_000), `a${'\u0301'.repeat(200)}`);
const NUMBERS = json(-1, 1.5, 2 ** 31, 2 ** 63, '1');
const DATES = json(
  '2027-02-30',
  '0000-01-01',
  '9999-12-31',
  '9999-12-31T23:59-12:00',
  '+275760-09-13T00:00Z',
);
const CURSORS = json(...['\0', '9999-99-99x', `${'9'.repeat(14)} x`, `x ${'9'.repeat(14)}`].map(cursorAfter));

function badValuesFor(name: string, valid: unknown) {
  if (name === 'cursor') return [...ALWAYS, ...TEXTS, ...CURSORS];
  if (typeof valid === 'number') return [...ALWAYS, ...NUMBERS];
  if (typeof valid !== 'string') return [...ALWAYS, '[]'];
  return [...ALWAYS, ...(/^\d{4}-\d\d-/.test(valid) ? DATES : TEXTS)];
}

/** The value and everything in it, down through the first item of each list. */
function* places(value: unknown, path: string[] = []): Generator<[string[], unknown]> {
  yield [path, value];
  if (typeof value !== 'object' || value === null) return;
  for (const [name, inner] of Object.entries(Array.isArray(value) ? value.slice(0, 1) : value))
    yield* places(inner, [...path, name]);
}

const MARK = 'the spoiled value';
const marked = (value: any, [name, ...rest]: string[]): unknown =>
  name === undefined ? MARK : Object.assign(structuredClone(value), { [name]: marked(value[name], rest) });

const server = useServer();
let calls: Awaited<ReturnType<typeof validCalls>>;
let rowVersions: string;
beforeAll(async () => {
  calls = await validCalls(server.url);
  // A refusal may count against an allowance, and nothing else.
  const tables = (await server.db.introspection.getTables()).filter(({ name }) => name !== 'tallies');
  rowVersions = tables.map(({ name }) => `select xmin from ${name}`).join(' union all ');
});

const stateOfDatabase = async () =>
  (await sql`select count(*), sum(xmin::text::bigint) from (${sql.raw(rowVersions)}) t`.execute(server.db))
    .rows;

type Send = (endpoint: Endpoint, call: ValidCall, path: string[], bad: string) => Promise<[number, any]>;

async function request({ token }: ValidCall[0], method: string, path: string, body?: string) {
  const headers = { authorization: `Bearer ${token}`, 'idempotency-key': randomUUID() };
  const response = await fetch(server.url + path, { method, headers, body });
  return [response.status, response.status === 204 ? undefined : await response.json()] as [number, any];
}

const spoil = (body: unknown, bad: string) => JSON.stringify(body).replace(`"${MARK}"`, () => bad);

const directly: Send = ({ method, path }, [caller, input, id = ''], place, bad) => {
  const url = path.replace(':id', id);
  if (method !== 'GET') return request(caller, method, url, spoil(marked(input, place), bad));
  const text = (bad.startsWith('"') ? JSON.parse(bad) : bad).slice(0, 3_000);
  return request(caller, method, `${url}?${new URLSearchParams({ ...input, [place[0] ?? 'x']: text })}`);
};

let cursor: string | undefined;
const queued: Send = async ({ method, path }, [caller, input, id = ''], place, bad) => {
  const action = { key: randomUUID(), method, path: path.replace(':id', id), body: marked(input, place) };
  const [status, reply] = await request(caller, 'POST', '/sync', spoil({ cursor, actions: [action] }, bad));
  expect(status).toBe(200);
  cursor = reply.cursor;
  return [reply.results[0].status, reply.results[0].error];
};

async function sweep(endpoint: Endpoint, prepare: () => Promise<ValidCall>, send: Send) {
  let call = await prepare();
  const [status, reply] = await send(endpoint, call, ['unknown'], 'null');
  expect(status, `the valid call: ${JSON.stringify(reply)}`).toBe(endpoint.status ?? 200);

  const writes = endpoint.method !== 'GET';
  let before: unknown;
  for (const [place, valid] of places(call[1])) {
    for (const bad of badValuesFor(place.at(-1) ?? '', valid)) {
      if (writes && !before) [call, before] = [await prepare(), await stateOfDatabase()];
      const [status, reply] = await send(endpoint, call, place, bad);
      const label = `${place.join('.')} = ${bad.slice(0, 40)}`;
      expect(status, label).toBeLessThan(500);
      if (reply)
        expect((status < 300 ? endpoint.reply : errorSchema)?.safeParse(reply).error, label).toBeUndefined();
      if (status < 300) before = undefined;
      else if (writes) expect(await stateOfDatabase(), label).toEqual(before);
    }
  }
}

const validCallOf = ({ method, path }: Endpoint) => calls[`${method} ${path}`]!;
const withInput = endpoints.filter(({ input }) => input);

test.each(withInput)(
  '$method $path fails on no bad value, and a refusal changes nothing',
  async (endpoint) => {
    const prepare = validCallOf(endpoint);
    const { properties } = z.toJSONSchema(endpoint.input!, { io: 'input', unrepresentable: 'any' });
    expect(Object.keys((await prepare())[1]).sort()).toEqual(Object.keys(properties!).sort());
    await sweep(endpoint, prepare, directly);
  },
);

test.each(withInput.filter((endpoint) => 'queueable' in endpoint))(
  '$method $path does the same from the queue',
  async (endpoint) => {
    async function prepare(): Promise<ValidCall> {
      // Reassigning and rescheduling a task need a connection.
      const [caller, { assigneeId: _assignee, dueDate: _date, ...input }, id] = (await validCallOf(
        endpoint,
      )()) as any;
      return [caller, input, id];
    }
    await sweep(endpoint, prepare, queued);
  },
);
