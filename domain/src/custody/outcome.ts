import type { DocumentSummary } from '../documents/shapes';
import { accessList, type Access } from './access';
import type { Change } from './change';
import { staleReceipts } from './receipts';
import { toOrgOf, type Custody, type Step } from './record';
import { registerEntryOf, type RegisterEntry } from './register';
import { sliceFor, type Slice } from './slice';
import { holdersOf, summaryOf, watchedDeadline } from './summary';

/** What lists need of one organization's view, stored beside the record so that a list reads no steps. */
export interface Projection {
  summary: DocumentSummary;
  dueOn: string | null;
  access: Access[];
  register: RegisterEntry | null;
}

/** One organization for which something changed. A null projection means that it sees nothing. */
export interface Effect {
  custody: Custody;
  before: Projection | null;
  after: Projection | null;
}

function project(slice: Slice | null): Projection | null {
  if (!slice) return null;
  const holders = holdersOf(slice);
  return {
    summary: summaryOf(slice, holders),
    dueOn: watchedDeadline(slice, holders),
    access: [...accessList(slice).values()],
    register: registerEntryOf(slice),
  };
}

function affectedOrganizations({ before, record }: Change): Set<string> {
  const custodies = record.custodies.filter((custody, index) => custody !== before?.custodies[index]);
  const steps = record.steps.filter((step, index) => step !== before?.steps[index]);
  return new Set([
    ...custodies.map((custody) => custody.orgId),
    ...steps.flatMap((step) => [step.fromOrgId, toOrgOf(step)]),
  ]);
}

/**
 * When all that a command did was to act on deliveries from colleagues, their senders; otherwise null.
 * Nobody else sees a difference: the senders can no longer recall them.
 */
export function sendersAloneAffected({ before, record }: Change): string[] | null {
  if (record.facts !== before?.facts || record.files !== before.files) return null;
  if (record.custodies.some((custody, index) => custody !== before.custodies[index])) return null;
  const senders: string[] = [];
  for (const [index, step] of record.steps.entries()) {
    const old = before.steps[index];
    if (step === old) continue;
    const names = Object.keys(step) as (keyof Step)[];
    if (!old || names.some((name) => name !== 'actedOn' && step[name] !== old[name])) return null;
    senders.push(step.fromUserId);
  }
  return senders;
}

/**
 * Ends a command: brings receipts up to date and says who is affected. An organization's `updatedAt`
 * moves only when its own summary differs, so it never tells of work done elsewhere.
 */
export function conclude(change: Change): Effect[] {
  for (const [step, receipt] of staleReceipts(change.record)) change.editStep(step, { receipt });
  return [...affectedOrganizations(change)].map((orgId) => {
    const before = change.before && project(sliceFor(change.before, orgId));
    const after = project(sliceFor(change.record, orgId));
    if (after && JSON.stringify(after.summary) !== JSON.stringify(before?.summary)) {
      after.summary.updatedAt = change.moment.now;
      change.editCustody({ updatedAt: change.moment.now }, orgId);
    }
    return { custody: change.custody(orgId), before, after };
  });
}
