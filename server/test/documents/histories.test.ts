import { pendingStates, type DocumentState, type InboxFilters } from '@docflow/domain';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { histories, play, staffing, type Member, type World } from '../../../domain/test/support/history';
import { addUpCounts } from '../../src/dashboard/add-up-counts';
import { expectListsToMatchViews } from '../support/lists';
import { createOrganization, fileBody, link, type Organization, type Person } from '../support/office';
import { useServer } from '../support/use-server';

const server = useServer();
const day = (offset: number) => new Date(Date.UTC(2027, 0, 6 + offset)).toISOString().slice(0, 10);

async function httpWorld() {
  const people = new Map<string, Person>();
  const members: Member[] = [];
  const offices: (Organization & { departments: string[] })[] = [];
  for (const staff of staffing) {
    const org = await createOrganization(server.url);
    const departments = [await org.addDepartment('One'), await org.addDepartment('Two')];
    offices.push({ ...org, departments });
    for (const [role, index] of staff) {
      const departmentId = index === null ? null : departments[index]!;
      const person = role === 'admin' ? org.admin : await org.hire(role, departmentId);
      if (role === 'admin' && departmentId) await org.admin.patch(`/users/${person.id}`, { departmentId });
      people.set(person.id, person);
      members.push({ id: person.id, orgId: org.id, role, departmentId, active: true });
    }
  }
  const officeOf = (id: string) => offices.find((office) => office.id === id)!;
  const links = new Map<string, string>();
  for (const a of offices) for (const b of offices) if (a.id < b.id) links.set(a.id + b.id, await link(a, b));

  let count = 0;
  async function attempt(member: Member, method: string, path: string, body?: unknown) {
    server.clock.advance(count++ % 2);
    const reply = await people.get(member.id)!.send(method, path, body);
    expect(reply.status).toBeLessThan(500);
    return reply.status < 300 ? reply.body : null;
  }
  const someDeadline = () => (count % 3 ? day(count % 4) : null);

  const world: World = {
    orgs: offices,
    members,
    async create(author) {
      const fields = { direction: 'outgoing', docType: 'letter', priority: count % 2 ? 'normal' : 'urgent' };
      const title = count % 3 ? 'Đề nghị 100%' : 'Budget_plan';
      return (
        (await attempt(author, 'POST', '/documents', { ...fields, title, deadline: someDeadline() }))?.id ??
        null
      );
    },
    act(actor, id, action, body) {
      if (action === 'attach') return attempt(actor, 'POST', `/documents/${id}/attachments`, fileBody());
      if (action === 'comment')
        return attempt(actor, 'POST', '/comments', { parentType: 'document', parentId: id, text: body.note });
      return attempt(actor, 'POST', `/documents/${id}/${action}`, { ...body, deadline: someDeadline() });
    },
    async changeMember(member, change) {
      await officeOf(member.orgId).admin.patch(`/users/${member.id}`, change);
      Object.assign(member, change);
    },
    async setLink(a, b, active) {
      if (active) links.set(a + b, await link(officeOf(a), officeOf(b)));
      else await officeOf(b).admin.post(`/partners/${links.get(a + b)}/revoke`);
    },
    custodies: async (id) =>
      (
        await sql<{ data: any }>`select data from custodies where document_id = ${id}`.execute(server.db)
      ).rows.map((row) => row.data),
    see: (member, id) => attempt(member, 'GET', `/documents/${id}/bundle`),
    overhear: (member) =>
      Promise.all([
        attempt(member, 'POST', '/sync', {}),
        ...[
          '/inbox?q=-',
          '/inbox?tab=sent',
          '/register',
          '/notifications',
          '/dashboard',
          '/recipients',
          '/users',
          '/audit',
        ].map((path) => attempt(member, 'GET', path)),
      ]),
  };
  return { world, people };
}

const filters: InboxFilters[] = [
  {},
  { overdue: true },
  { priority: 'urgent' },
  { state: 'in_circulation' },
  { state: 'approved', overdue: true },
  { q: 'de nghi' },
  { q: '%' },
  { q: '_' },
  { q: '-in-' },
];

/** The Dashboard reads sums that each write keeps up; here they are counted from the documents. */
async function expectDashboardToCount(admin: Person) {
  const { rows } = await sql<{ state: DocumentState; departments: string[] }>`
    select state, array(
      select coalesce((select department_id from users where id = hold ->> 'id'), hold ->> 'id')::text
      from json_array_elements(data -> 'holds') hold) as departments
    from custodies where org_id = ${admin.orgId}`.execute(server.db);
  const { documentsByState, pendingByDepartment } = await admin.get('/dashboard');
  for (const [state, count] of Object.entries(documentsByState))
    expect(count, state).toBe(rows.filter((row) => row.state === state).length);
  const pending = rows.filter(({ state }) => pendingStates.includes(state));
  for (const { departmentId, count } of pendingByDepartment)
    expect(count).toBe(pending.filter(({ departments }) => departments.includes(departmentId)).length);
}

test(
  'through HTTP, any history keeps the same promises, and every list equals the domain’s',
  { timeout: 600_000 },
  async () => {
    const numRuns = Number(process.env.RUNS ?? 3);
    const starts = Array.from({ length: 4 }, (_, n) => ({
      kind: 'create',
      dice: [n, n * 4, n * 5 + 1, 1, 2, 3, 4, 5],
    }));
    for (const moves of fc.sample(
      histories(70).filter((moves) => moves.length > 45),
      { seed: Number(process.env.SEED ?? 1), numRuns },
    )) {
      server.clock.set(`${day(0)}T23:55:00Z`);
      const { world, people } = await httpWorld();
      const { documents, done } = await play(world, [...starts, ...moves]);
      expect(done.route).toBeGreaterThan(2);
      server.clock.set(`${day(1)}T00:05:00Z`);
      const active = world.members.filter((member) => member.active);
      await Promise.all(
        active.map((member) =>
          expectListsToMatchViews(people.get(member.id)!, {
            ids: documents,
            filters,
            today: day(1),
            limit: 2,
          }),
        ),
      );
      const admins = active.filter(({ role }) => role === 'admin').map(({ id }) => people.get(id)!);
      await Promise.all(admins.map(expectDashboardToCount));
      await addUpCounts(server.app.services);
      await Promise.all(admins.map(expectDashboardToCount));
    }
  },
);
