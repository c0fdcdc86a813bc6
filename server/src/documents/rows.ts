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
import { documentMarks } from '../inbox/marks';
import { recencyRank, watchedRank } from '../inbox/ranks';
import type { Rows } from './row-set';

/** Node passes a page of ASCII on several times as fast as one that has any other letter in it. */
const asciiJson = (value: object): string =>
  JSON.stringify(value).replace(
    /[^ -~]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

/** What the lists keep of a projection. */
interface Listed {
  rank: string;
  text: string;
  marks: string;
}

function listedAs({ dueOn, summary }: Projection): Listed {
  const text = documentSearchText(summary);
  return {
    rank: watchedRank(dueOn, summary.movedAt, summary.id),
    text,
    marks: documentMarks(summary.state, summary.priority, text),
  };
}

/** The record itself, apart from its custodies. */
export function addRecordRows(rows: Rows, { before, record: { facts, steps, files } }: Change): void {
  const document_id = facts.id;
  if (facts !== before?.facts)
    rows.documents.put(document_id, {
      id: document_id,
      ref_no: facts.refNo,
      reply_to_id: facts.replyToId,
      facts,
    });
  steps.forEach((data, position) => {
    if (data === before?.steps[position]) return;
    rows.steps.put(data.id, {
      document_id,
      position,
      from_org_id: data.fromOrgId,
      to_org_id: toOrgOf(data),
      data,
    });
  });
  for (const data of files)
    if (!before?.files.includes(data)) rows.files.put(data.id, { id: data.id, document_id, data });
  for (const { id } of before?.files ?? [])
    if (!files.some((file) => file.id === id)) rows.files.remove(id, { id });
}

/** That the actor has opened the document, or sent it on. Call it after `addCustodyRows`. */
export function addActorRows(rows: Rows, { before, record, moment, readRevision }: Change): void {
  const document_id = record.facts.id;
  const { id: user_id, orgId: org_id } = moment.actor;
  const key = `${document_id} ${user_id}`;
  const at = moment.now;
  if (readRevision !== null) rows.reads.put(key, { document_id, user_id, revision: readRevision, at });

  const recipient_ids = record.steps
    .slice(before?.steps.length)
    .filter(({ action }) => action === 'route' || action === 'return')
    .slice(0, 10)
    .map((step) => step.toId);
  if (recipient_ids.length === 0) return;
  const marks = rows.custodies.get(`${document_id} ${org_id}`)?.marks;
  rows.sent.put(key, { document_id, user_id, rank: recencyRank(at, document_id), at, recipient_ids, marks });
}

function accessRows(document_id: string, org_id: string, projection: Projection | null): Map<string, object> {
  return new Map(
    projection?.access.map(({ audience, since, taskOnly, waiting, revision, dueOn }) => {
      const due = waiting ? (dueOn ?? NO_DEADLINE) : null;
      return [
        audience,
        { document_id, audience, org_id, since, task_only: taskOnly, waiting, revision, due },
      ];
    }),
  );
}

/** Returns whether there were any. */
function addAccessRows(rows: Rows, document_id: string, { custody, before, after }: Effect): boolean {
  const stored = accessRows(document_id, custody.orgId, before);
  let changed = false;
  for (const [audience, row] of accessRows(document_id, custody.orgId, after)) {
    const same = isDeepStrictEqual(stored.get(audience), row);
    if (!same) rows.access.put(`${document_id} ${audience}`, row);
    changed ||= !same;
    stored.delete(audience);
  }
  for (const [audience, row] of stored) rows.access.remove(`${document_id} ${audience}`, row);
  return changed || stored.size > 0;
}

function count(rows: Rows, org_id: string, projection: Projection | null, by: number): void {
  if (!projection || projection.summary.state === 'draft') return;
  const { state } = projection.summary;
  const holders = projection.access.filter(({ waiting }) => waiting && pendingStates.includes(state));
  const pending_with = holders.map(({ audience }) => audience).sort();
  const key = `${org_id} ${state} ${pending_with.join()}`;
  const sum = by + (rows.counts.get(key)?.count ?? 0);
  if (sum === 0) rows.counts.forget(key);
  else rows.counts.put(key, { org_id, state, pending_with, count: sum });
}

/** One organization's custody and projections. Returns whether anyone's Documents tab is affected. */
export function addCustodyRows(rows: Rows, change: Change, effect: Effect): boolean {
  const { custody, before, after } = effect;
  const document_id = change.record.facts.id;
  const org_id = custody.orgId;
  const key = `${document_id} ${org_id}`;
  const [was, is] = [before && listedAs(before), after && listedAs(after)];
  if (!change.before?.custodies.includes(custody) || after?.dueOn !== before?.dueOn)
    rows.custodies.put(key, {
      document_id,
      org_id,
      data: custody,
      summary: after && asciiJson(after.summary),
      state: after?.summary.state,
      priority: after?.summary.priority,
      rank: is?.rank,
      search_text: is?.text,
      marks: is?.marks,
      register_at: after?.register?.at,
      register_number: after?.summary.refNo,
      register_direction: after?.register?.direction,
      register_party: after?.register?.party,
    });
  if (is?.text !== was?.text) rows.searchable.put(key, { document_id, org_id, text: is?.text ?? '' });
  if (was && is && was.marks !== is.marks) rows.remarked.put(key, { document_id, org_id, marks: is.marks });
  count(rows, org_id, before, -1);
  count(rows, org_id, after, 1);
  return addAccessRows(rows, document_id, effect) || is?.rank !== was?.rank || is?.marks !== was?.marks;
}
