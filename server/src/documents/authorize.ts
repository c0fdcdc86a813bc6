import { authorize, revisionInput, type Change, type HolderAction, type Position } from '@docflow/domain';
import type { CommandCall } from '../api/endpoint';
import { lockDocument, type Loaded } from './load';
import { beginChange } from './save';

export interface Authorized {
  loaded: Loaded;
  position: Position;
  change: Change;
}

/** Locks a document and refuses the action, or begins its change. A stale revision wins over an invalid field. */
export async function beginAction(
  call: CommandCall,
  action: HolderAction,
  id = call.id,
): Promise<Authorized> {
  const loaded = await lockDocument(call, id);
  const position = authorize(
    loaded.record,
    call.actor,
    action,
    revisionInput.safeParse(call.raw).data?.revision,
  );
  return { loaded, position, change: beginChange(call, loaded) };
}
