// The one channel from a partner back to the sender: the receipt on the hand-off.
import { forwardProgress, type DocumentState, type Progress } from '../documents/shapes';
import { isRecalled, type Custody, type DocumentRecord, type HandOff, type Receipt } from './record';
import { standingHandOffs, type Slice } from './slice';

const advance: Record<DocumentState, number> = {
  draft: 0,
  returned: 0,
  in_circulation: 0,
  approved: 1,
  completed: 2,
  archived: 3,
};

export const isClosed = (state: DocumentState): boolean => advance[state] >= advance.completed;

export const hasReached = (receipt: Receipt, progress: Receipt['progress']): boolean =>
  forwardProgress.indexOf(receipt.progress) >= forwardProgress.indexOf(progress);

/** Progress only moves forward. */
export const raised = (receipt: Receipt, progress: Receipt['progress']): Receipt =>
  hasReached(receipt, progress) ? receipt : { ...receipt, progress };

export const progressOf = (step: HandOff): Progress =>
  isRecalled(step) ? 'recalled' : step.receipt.sentBackBy ? 'sent_back' : step.receipt.progress;

/** The state that an organization sees: its own while it has holders, else its least advanced partner's. */
export function seenState({ custody, out }: Slice): DocumentState {
  if (custody.holds.length > 0 || out.length === 0) return custody.state;
  const least = out.map((step) => step.receipt.state).reduce((a, b) => (advance[b] < advance[a] ? b : a));
  return advance[least] < advance[custody.state] ? custody.state : least;
}

/** The state that an organization shows to those who sent it the document. */
function shownState(
  orgId: string,
  custodies: Map<string, Custody>,
  sentTo: Map<string, string[]>,
): DocumentState {
  const own = custodies.get(orgId);
  const state = !own || own.state === 'returned' ? 'in_circulation' : own.state;
  if (own?.holds.length) return state;

  // It passed the document on. Only the completion of everyone further along shows, as its own.
  const reached = new Set([orgId]);
  let closedSomewhere = false;
  for (const id of reached) {
    const custody = custodies.get(id);
    if (!custody?.holds.length) sentTo.get(id)?.forEach((next) => reached.add(next));
    else if (isClosed(custody.state)) closedSomewhere = true;
    else return state;
  }
  return closedSomewhere ? 'completed' : state;
}

/** The standing hand-offs whose receipt is out of date, each with its new receipt. */
export function staleReceipts(record: DocumentRecord): [HandOff, Receipt][] {
  const standing = standingHandOffs(record.steps);
  const custodies = new Map(record.custodies.map((custody) => [custody.orgId, custody]));
  const sentTo = new Map<string, string[]>(record.custodies.map(({ orgId }) => [orgId, []]));
  for (const step of standing) sentTo.get(step.fromOrgId)?.push(step.toId);

  return standing.flatMap((step): [HandOff, Receipt][] => {
    const state = shownState(step.toId, custodies, sentTo);
    const changed = state !== step.receipt.state;
    let receipt = changed ? { ...step.receipt, state } : step.receipt;
    // An approval from before this hand-off says nothing about it until it has been received.
    if (advance[state] > 0 && (changed || hasReached(receipt, 'received')))
      receipt = raised(receipt, isClosed(state) ? 'completed' : 'approved');
    return receipt === step.receipt ? [] : [[step, receipt]];
  });
}
