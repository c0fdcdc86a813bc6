import { beforeAll, describe, expect, test } from 'vitest';
import { createOffice, draft, route, toUser, type Office, type Person } from '../support/office';
import { useServer } from '../support/use-server';

const server = useServer();
let office: Office;
let otherManager: Person;

beforeAll(async () => {
  office = await createOffice(server.url);
  otherManager = await office.hire('manager', office.records);
});

const roles = ['admin', 'manager', 'clerk', 'staff'] as const;
const actions = [
  'route',
  'approve',
  'return',
  'complete',
  'archive',
  'receive',
  'comment',
  'edit',
  'task',
  'delete',
] as const;

// For a holder with every right: the state that follows, or the refusal. Written from the specification.
// prettier-ignore
const holderOutcomes = {
  //               route             approve     return      complete     archive     receive           comment           edit        task              delete
  draft:          ['in_circulation', 409,        409,        409,         409,        409,              'draft',          'draft',    409,              'gone'],
  in_circulation: ['in_circulation', 'approved', 'returned', 'completed', 409,        'in_circulation', 'in_circulation', 409,        'in_circulation', 403],
  approved:       ['approved',       409,        409,        'completed', 409,        'approved',       'approved',       409,        'approved',       403],
  returned:       ['in_circulation', 409,        409,        409,         409,        'returned',       'returned',       'returned', 'returned',       403],
  completed:      [409,              409,        409,        409,         'archived', 'completed',      'completed',      409,        'completed',      403],
  archived:       [409,              409,        409,        409,         409,        409,              409,              409,        409,              403],
};
type State = keyof typeof holderOutcomes;

const roleMayNever = (role: string, action: string) =>
  ((action === 'approve' || action === 'return') && role !== 'manager') ||
  (action === 'task' && role !== 'manager' && role !== 'admin');

async function heldBy(holder: Person, state: State, others: object[] = []) {
  if (state === 'draft') return draft(holder);
  const document = await draft(otherManager);
  const act = (person: Person, action: string) => person.post(`/documents/${document.id}/${action}`);
  if (state === 'approved') {
    await route(otherManager, document, [toUser(otherManager)]);
    await act(otherManager, 'approve');
  }
  await route(otherManager, document, [toUser(holder), ...others]);
  if (state === 'returned') {
    await route(holder, document, [toUser(otherManager)]);
    await act(otherManager, 'return');
  }
  if (state === 'completed' || state === 'archived') await act(holder, 'complete');
  if (state === 'archived') await act(holder, 'archive');
  return document;
}

async function attempt(person: Person, id: string, action: string) {
  const task = {
    title: 'Check it',
    assigneeId: office.staff.id,
    dueDate: '2999-01-01',
    priority: 'normal',
    documentId: id,
  };
  const calls: Record<string, [string, string, object?]> = {
    route: ['POST', `/documents/${id}/route`, { recipients: [toUser(otherManager)] }],
    comment: ['POST', '/comments', { parentType: 'document', parentId: id, text: 'Noted' }],
    edit: ['PATCH', `/documents/${id}`, { title: 'A better title' }],
    task: ['POST', '/tasks', task],
    delete: ['DELETE', `/documents/${id}`],
  };
  const status = await person.status(...(calls[action] ?? ['POST', `/documents/${id}/${action}`]));
  if (status >= 300) return status;
  const after = await person.send('GET', `/documents/${id}`);
  return after.status === 404 ? 'gone' : after.body.state;
}

describe.each(roles)('a %s', (role) => {
  const registers = role === 'clerk' || role === 'manager';
  const states = (Object.keys(holderOutcomes) as State[]).filter((state) => registers || state !== 'draft');

  test(`${registers ? 'can' : 'cannot'} register a document`, async () => {
    const fields = { title: 'Budget', direction: 'internal', docType: 'memo', priority: 'normal' };
    expect(await office[role].status('POST', '/documents', fields)).toBe(registers ? 201 : 403);
  });

  test.each(states)(
    'who holds a document that is %s gets what the rules say for every action',
    async (state) => {
      const outcomes = await Promise.all(
        actions.map(async (action) => attempt(office[role], (await heldBy(office[role], state)).id, action)),
      );
      expect(outcomes).toEqual(
        actions.map((action, index) => (roleMayNever(role, action) ? 403 : holderOutcomes[state][index])),
      );
    },
  );

  test('who held it once gets 409, who has only a copy 403, and who never saw it 404', async () => {
    const person = office[role];
    const passed = await heldBy(person, 'in_circulation');
    await route(person, passed, [toUser(otherManager)]);
    const copied = await heldBy(otherManager, 'in_circulation', [toUser(person, true)]);
    const unseen = await heldBy(otherManager, 'in_circulation');
    for (const action of actions) {
      expect(await attempt(person, passed.id, action), action).toBe(
        roleMayNever(role, action) || action === 'delete' ? 403 : 409,
      );
      expect(await attempt(person, copied.id, action), action).toBe(403);
      expect(await attempt(person, unseen.id, action), action).toBe(404);
    }
  });
});
