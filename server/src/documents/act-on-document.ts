import {
  act,
  actionInput,
  documentSchema,
  requireReturnable,
  returnDocument,
  stateActions,
  type ActionInput,
  type StateAction,
} from '@docflow/domain';
import type { Member } from '../accounts/account';
import { command, type Command, type CommandCall } from '../api/endpoint';
import { loadStaff, rescuer } from '../people/settle';
import { beginAction, type Authorized } from './authorize';
import { showDocument } from './load';
import { findReachable } from './recipients';
import { saveAndShow } from './save';

const summaries: Record<StateAction, string> = {
  approve: 'Approve a document',
  return: 'Return a document to whoever routed it to this manager',
  complete: 'Complete a document',
  archive: 'Archive a completed document',
  receive: 'Acknowledge a delivery to a department or registry',
};

async function giveBack(
  call: CommandCall<Member, ActionInput>,
  { change, position }: Authorized,
): Promise<void> {
  const sender = position.standing.returnTo;
  if (!sender) return;
  const [[reachable] = []] = await findReachable(call.db, [{ orgId: call.actor.orgId, parties: [sender] }]);
  requireReturnable(change, sender, reachable !== undefined);
  returnDocument(change, position, reachable ?? sender, call.input());
  if (reachable) return;
  const rescues = rescuer(call, await loadStaff(call.db, call.actor.orgId));
  rescues.apply(change);
  rescues.notify();
}

export const actOnDocument: Command[] = stateActions.map((action) =>
  command({
    method: 'POST',
    path: `/documents/:id/${action}`,
    summary: summaries[action],
    input: actionInput,
    reply: documentSchema,
    // Lists are in the order of the time of each Return, and writes that share a transaction share its time.
    document: ({ id }) => (action === 'return' ? undefined : id),
    queueable: () => true,
    async run(call) {
      const authorized = await beginAction(call, action);
      const { loaded, position, change } = authorized;
      if (action === 'return') await giveBack(call, authorized);
      else act(change, position, action, call.input());
      return saveAndShow(call, change, loaded);
    },
    show: showDocument,
  }),
);
