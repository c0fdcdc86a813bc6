// Turns a concluded change into the rows that differ from what is stored.
import {
  documentSearchText,
  NO_DEADLINE,
  toOrgOf,
  type Access,
  type Change,
  type Effect,
  type Projection,
} from '@docflow/domain';
import { recencyRank, watchedRank } from '../inbox/refresh';

const tables = [
  'documents',
  'custodies',
  'steps',
  'files',
  'lostFiles',
  'access',
  'lostAccess',
  'reads',
  'sent',
] as const;
export type Rows = Record<(typeof tables)[number], object[]>;

export const noRows = (): Rows => Object.fromEntries(tables.map((table) => [table, []])) as unknown as Rows;

const rankOf = ({ dueOn, summary }: Projection): string => watchedRank(dueOn, summary.movedAt, summary.id);

export function addRecordRows(rows: Rows, { before, record, moment, readRevision }: Change): void {
  const { facts, steps, files } = record;
  const document_id = facts.id;
  const user_id = moment.actor.id;
  if (facts !== before?.facts)
    rows.documents.push({ id: document_id, ref_no: facts.refNo, reply_to_id: facts.replyToId, facts });
  steps.forEach((data, position) => {
    if (data !== before?.steps[position])
      rows.steps.push({ document_id, position, from_org_id: data.fromOrgId, to_org_id: toOrgOf(data), data });
  });
  for (const data of files)
    if (!before?.files.includes(data)) rows.files.push({ id: data.id, document_id, data });
  for (const { id } of before?.files ?? [])
    if (!files.some((file) => file.id === id)) rows.lostFiles.push({ id });
  if (readRevision !== null)
    rows.reads.push({ document_id, user_id, revision: readRevision, at: moment.now });

  const sent = steps
    .slice(before?.steps.length)
    .filter(({ action }) => action === 'route' || action === 'return');
  if (sent.length > 0) {
    const recipient_ids = sent.slice(0, 10).map((step) => step.toId);
    rows.sent.push({
      document_id,
      user_id,
      rank: recencyRank(moment.now, document_id),
      at: moment.now,
      recipient_ids,
    });
  }
}

/** Returns whether anyone's Documents tab is affected. */
export function addCustodyRows(rows: Rows, change: Change, { custody, before, after }: Effect): boolean {
  const document_id = change.record.facts.id;
  const org_id = custody.orgId;
  if (!change.before?.custodies.includes(custody) || after?.dueOn !== before?.dueOn) {
    rows.custodies.push({
      document_id,
      org_id,
      data: custody,
      ...(after && {
        summary: JSON.stringify(after.summary),
        state: after.summary.state,
        priority: after.summary.priority,
        rank: rankOf(after),
        search_text: documentSearchText(after.summary),
        register_at: after.register?.at,
        register_number: after.summary.refNo,
        register_direction: after.register?.direction,
        register_party: after.register?.party,
      }),
    });
  }

  const rowOf = ({ audience, since, taskOnly, waiting, revision, dueOn }: Access): object => ({
    ...{ document_id, audience, org_id, since, task_only: taskOnly, waiting, revision },
    due: waiting ? (dueOn ?? NO_DEADLINE) : null,
  });
  const stored = new Map(before?.access.map((entry) => [entry.audience, JSON.stringify(rowOf(entry))]));
  const count = rows.access.length;
  for (const entry of after?.access ?? []) {
    const row = rowOf(entry);
    if (stored.get(entry.audience) !== JSON.stringify(row)) rows.access.push(row);
    stored.delete(entry.audience);
  }
  for (const audience of stored.keys()) rows.lostAccess.push({ document_id, audience });
  return (
    rows.access.length > count || stored.size > 0 || (before && rankOf(before)) !== (after && rankOf(after))
  );
}
