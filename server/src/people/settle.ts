import { audiencesOf, renameHolder, rescue, standInRule, type Change, type Colleague } from '@docflow/domain';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { forRows, together } from '../db/statements';
import { lockDocuments } from '../documents/load';
import { beginChange, saveChange, type MemberWrite } from '../documents/save';
import { rebuildInboxesOfUsers } from '../inbox/refresh';
import { subjects } from '../sync/feed';

const DOCUMENTS_A_BATCH = 500;

interface StaffRow extends Colleague {
  actsAsClerk: boolean;
  actsAsManager: boolean;
  former: Record<string, number>;
  audiences: string[];
}

export async function loadStaff(db: Db, orgId: string): Promise<StaffRow[]> {
  const { rows } = await sql<StaffRow>`
    select id, display_name as "displayName", department_id as "departmentId", role, active, former,
      acts_as_clerk as "actsAsClerk", acts_as_manager as "actsAsManager",
      array(select audience::text from members where user_id = u.id) as audiences
    from users u where org_id = ${orgId} order by search_text, id`.execute(db);
  return rows;
}

/** Applies a command to every unarchived document that these audiences hold. */
async function changeHeldDocuments(
  write: MemberWrite,
  audiences: string[],
  apply: (change: Change) => void,
): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    select distinct document_id as id from access where audience = any(${audiences}) and waiting order by 1`.execute(
    write.db,
  );
  while (rows.length > 0) {
    const ids = rows.splice(0, DOCUMENTS_A_BATCH).map((row) => row.id);
    for (const loaded of await lockDocuments(write, ids)) {
      const change = beginChange(write, loaded);
      apply(change);
      await saveChange(write, change);
    }
    write.outbox.documents.flush().forEach(write.send);
  }
}

/** Rescues documents, and tells each heir once, however many pass to them. */
export function rescuer(
  write: MemberWrite,
  staff: Colleague[],
): { apply(change: Change): void; notify(): void } {
  const inherited = new Map<string, { refId: string; title: string; stranded: number }>();
  return {
    apply(change) {
      const { id: refId, title } = change.record.facts;
      for (const { id } of rescue(change, staff))
        inherited.set(id, { refId, title, stranded: (inherited.get(id)?.stranded ?? 0) + 1 });
    },
    notify: () =>
      inherited.forEach((news, audience) => write.outbox.notify({ audience, kind: 'doc_received', ...news })),
  };
}

/**
 * Call it, under the people lock, after any change to who is in the actor's organization, active, in which
 * role or in which department. It settles stand-ins, memberships, stranded documents and Inboxes.
 */
export async function settlePeople(write: MemberWrite): Promise<void> {
  const { db, outbox, tick } = write;
  const { orgId } = write.actor;
  const staff = await loadStaff(db, orgId);
  const rightsOf = standInRule(staff);
  const manned = new Set<string>();

  const changed = staff.flatMap((person) => {
    const rights = rightsOf(person);
    const audiences = person.active ? audiencesOf({ ...person, ...rights, orgId }) : [];
    audiences.forEach((audience) => manned.add(audience));
    const joined = audiences.filter((audience) => !person.audiences.includes(audience));
    const left = person.audiences.filter((audience) => !audiences.includes(audience));
    if (joined.length + left.length === 0 && rights.actsAsManager === person.actsAsManager) return [];
    const former = { ...person.former };
    for (const audience of left) if (audience !== person.id) former[audience] = tick;
    for (const audience of joined) delete former[audience];
    return [{ id: person.id, ...rights, former, joined, left }];
  });
  if (changed.length === 0) return;

  const columns =
    'id id, "actsAsClerk" boolean, "actsAsManager" boolean, former jsonb, joined text[], "left" text[]';
  together([
    ...forRows(
      changed,
      columns,
      (rows) => sql`update users u
      set acts_as_clerk = t."actsAsClerk", acts_as_manager = t."actsAsManager", former = t.former
      from ${rows} where u.id = t.id`,
    ),
    ...forRows(
      changed,
      columns,
      (rows) => sql`delete from members m using ${rows}
      where m.user_id = t.id and m.audience = any(t."left")`,
    ),
    ...forRows(changed, columns, (rows) => sql`insert into members select unnest(joined), id from ${rows}`),
  ]).forEach(write.send);
  for (const { id } of changed) outbox.publish({ audience: id, subject: subjects.profile });

  const rescues = rescuer(write, staff);
  const deserted = changed.flatMap(({ left }) => left).filter((audience) => !manned.has(audience));
  await changeHeldDocuments(write, deserted, rescues.apply);
  rescues.notify();

  const moved = changed.filter(({ joined, left }) => joined.length + left.length > 0);
  await rebuildInboxesOfUsers(
    db,
    moved.map(({ id }) => id),
  );
}

/**
 * Call it after a holder is renamed, so that "who has it" says the new name. It needs the people lock: without
 * it, it would miss a delivery under way, and take more locks than PostgreSQL has room for.
 */
export const renameHolderOfDocuments = (write: MemberWrite, id: string, name: string): Promise<void> =>
  changeHeldDocuments(write, [id], (change) => renameHolder(change, id, name));
