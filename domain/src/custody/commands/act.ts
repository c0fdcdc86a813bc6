import { conflict } from '../../basics/refusal';
import { stateAfter, type StateAction } from '../../documents/actions';
import type { ActionInput } from '../../documents/inputs';
import type { Party } from '../../documents/shapes';
import type { Change, StepDetails } from '../change';
import { takeUp, type Position } from './begin';
import { coverFiles, deliver, handOff, hasClosed, holdFrom, replaceHolds } from './deliver';

const detailsOf = (action: StateAction, input: ActionInput): StepDetails => ({
  action,
  note: input.note ?? undefined,
  actedAt: input.actedAt ?? undefined,
});

/** Approve, Complete, Archive and Acknowledge: all keep the holders. */
export function act(
  change: Change,
  position: Position,
  action: Exclude<StateAction, 'return'>,
  input: ActionInput,
): void {
  const details = detailsOf(action, input);
  if (action === 'receive') return takeUp(change, position, details);
  takeUp(change, position, { actedAt: details.actedAt });
  change.addStep(details);
  change.editCustody({ state: stateAfter(action, position.standing.state) });
  if (action === 'approve')
    coverFiles(
      change,
      position.slice.files.map((file) => file.id),
    );
}

/** Refuses a Return to a partner that cannot take the document. `reachable` is false without an active link. */
export function requireReturnable(change: Change, to: Party, reachable: boolean): void {
  if (to.type !== 'org') return;
  if (!reachable) throw conflict('link_inactive', `The link with ${to.name} is no longer active`);
  if (hasClosed(change, to.id))
    throw conflict('partner_closed', `${to.name} has already completed this document`);
}

/** If the colleague that it goes back to has left, the caller follows with a rescue. */
export function returnDocument(change: Change, position: Position, to: Party, input: ActionInput): void {
  const details = detailsOf('return', input);
  takeUp(change, position, { actedAt: details.actedAt });
  if (to.type === 'org') {
    // Return offers no ticks, so it takes no file out of the organization.
    handOff(change, to, details, { fileIds: [], revealsReplyTo: false });
    replaceHolds(change, [], 'in_circulation');
  } else {
    const step = deliver(change, to, { ...details, priorState: position.standing.state });
    replaceHolds(change, [holdFrom(step)], 'returned');
  }
}
