// Deliveries inside an organization and hand-offs between two, as Route, Return and a rescue make them.
import type { DocumentState, Party } from '../../documents/shapes';
import type { Change, StepDetails } from '../change';
import { isClosed, raised } from '../receipts';
import { custodyOf, isHandOff, recipientOf, type Hold, type Step } from '../record';
import { standingHandOffs } from '../slice';

const goesBack = (step: StepDetails): boolean => step.action === 'return' || Boolean(step.sendBack);

export const holdFrom = (step: Step): Hold => ({
  ...recipientOf(step),
  stepId: step.id,
  since: step.at,
  deadline: step.deadline ?? null,
  revision: step.revision ?? 0,
  ...(step.toType !== 'user' && { awaitsReceipt: true }),
});

function announce(change: Change, step: Step, fromName: string): void {
  const kind = goesBack(step) ? 'doc_returned' : 'doc_received';
  change.notices.push({ audience: step.toId, kind, stepId: step.id, fromName });
}

/** Records a delivery to a colleague or department; the caller decides which holds result. */
export function deliver(change: Change, to: Party, details: StepDetails): Step {
  const step = change.addStep({ ...details, revision: change.revise() }, to);
  announce(change, step, step.fromName);
  return step;
}

export function replaceHolds(change: Change, holds: Hold[], state: DocumentState): void {
  // A hand-off that a colleague's action overtakes is past recall, which its sender sees as "opened".
  const ending = new Set(change.custody().holds.map((hold) => hold.stepId));
  for (const step of change.record.steps.filter(isHandOff)) {
    if (ending.has(step.id) && step.receipt.progress === 'delivered')
      change.editStep(step, { receipt: raised(step.receipt, 'opened') });
  }
  change.setHolds(holds, change.moment.actor.orgId, state);
  // One's own delivery is no news, even when it comes back through one's department.
  change.readRevision = change.custody().revision;
}

export function hasClosed(change: Change, orgId: string): boolean {
  const custody = custodyOf(change.record, orgId);
  return custody !== undefined && isClosed(custody.state);
}

export interface Parcel {
  fileIds: string[];
  /** Whether this partner may learn which document this one answers. */
  revealsReplyTo: boolean;
}

export function handOff(change: Change, to: Party, details: StepDetails, parcel: Parcel): void {
  const { now, orgName, actor } = change.moment;
  if (!custodyOf(change.record, to.id)) {
    const blank = { revision: 0, holds: [], incomingNo: null, knowsReplyTo: false, taskReaders: [] };
    change.record.custodies.push({
      orgId: to.id,
      state: 'in_circulation',
      ...blank,
      movedAt: now,
      updatedAt: now,
    });
  }
  const { holds, state } = change.custody(to.id);
  const arrivesReturned = goesBack(details) && holds.length === 0;
  const answered = goesBack(details) ? standingHandOffs(change.record.steps) : [];

  const step = change.addStep(
    {
      ...details,
      revision: change.revise(to.id),
      fromOrgName: orgName,
      fileIds: parcel.fileIds,
      receipt: {
        progress: 'delivered',
        state: state === 'approved' && !arrivesReturned ? state : 'in_circulation',
      },
      priorState: arrivesReturned ? state : undefined,
    },
    to,
  );
  change.setHolds([...holds, holdFrom(step)], to.id, arrivesReturned ? 'returned' : state);
  if (parcel.revealsReplyTo) change.editCustody({ knowsReplyTo: true }, to.id);
  announce(change, step, orgName);

  for (const earlier of answered) {
    if (earlier.fromOrgId === to.id && earlier.toId === actor.orgId)
      change.editStep(earlier, { receipt: { ...earlier.receipt, sentBackBy: step.id } });
  }
}

export function coverFiles(change: Change, fileIds: string[]): void {
  change.record.files = change.record.files.map((file) =>
    !file.covered && fileIds.includes(file.id) ? { ...file, covered: true } : file,
  );
}
