// Turns a concluded change into the rows that differ from what is stored.
import { isDeepStrictEqual } from 'node:util';
import {
  documentSearchText,
  NO_DEADLINE,
  pendingStates,
  toOrgOf,
  type Change,
  type Effect,
  type Projection,
} from '@docflow/domain';
import { recencyRank, watchedRank } from '../inbox/refresh';
import { gramsOf } from '../inbox/search';

const tables = [
  'documents',
  'custodies',
  'searchable',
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

function custodyRow({ custody, after }: Effect): object {
  if (!after) return { data: custody };
  const { summary, register } = after;
  return {
    data: custody,
    summary: JSON.stringify(summary),
    state: summary.state,
    priority: summary.priority,
    rank: rankOf(after),
    search_text: documentSearchText(summary),
    register_at: register?.at,
    register_number: summary.refNo,
    register_direction: register?.direction,
    register_party: register?.party,
  };
}

function accessRows(projection: Projection | null): Map<string, object> {
  const isPending = projection !== null && pendingStates.includes(projection.summary.state);
  return new Map(
    projection?.access.map(({ audience, since, taskOnly, waiting, revision, dueOn }) => {
      const due = waiting ? (dueOn ?? NO_DEADLINE) : null;
      return [
        audience,
        { since, task_only: taskOnly, waiting, pending: waiting && isPending, revision, due },
      ];
    }),
  );
}

/** Returns whether anyone's Documents tab is affected. */
export function addCustodyRows(rows: Rows, change: Change, effect: Effect): boolean {
  const { custody, before, after } = effect;
  const key = { document_id: change.record.facts.id, org_id: custody.orgId };
  if (!change.before?.custodies.includes(custody) || after?.dueOn !== before?.dueOn)
    rows.custodies.push({ ...key, ...custodyRow(effect) });

  const [searchedBefore, text] = [before, after].map((seen) =>
    seen ? documentSearchText(seen.summary) : '',
  );
  if (text !== searchedBefore)
    rows.searchable.push({ ...key, text, grams: gramsOf(custody.orgId, text ?? '') });

  const stored = accessRows(before);
  const count = rows.access.length;
  for (const [audience, row] of accessRows(after)) {
    if (!isDeepStrictEqual(stored.get(audience), row)) rows.access.push({ ...key, audience, ...row });
    stored.delete(audience);
  }
  for (const audience of stored.keys()) rows.lostAccess.push({ ...key, audience });
  return (
    rows.access.length > count || stored.size > 0 || (before && rankOf(before)) !== (after && rankOf(after))
  );
}
