import {
  Change,
  conclude,
  giveIncomingNo,
  sendersAloneAffected,
  type DocumentView,
  type Effect,
  type Moment,
} from '@docflow/domain';
import type { Member } from '../accounts/account';
import type { Context } from '../api/endpoint';
import type { Outbox } from '../api/outbox';
import type { Write } from '../api/transaction';
import { newId } from '../db/ids';
import { subjects } from '../sync/feed';
import { requireView, type Loaded } from './load';
import { takeNumber } from './numbers';
import { addActorRows, addCustodyRows, addRecordRows } from './rows';

/** A member's write, as the document commands need it. */
export type MemberWrite = Write & { actor: Pick<Member, 'id' | 'displayName' | 'orgId' | 'org'> };

export const momentOf = ({ actor, now, tick }: MemberWrite): Moment => ({
  actor,
  orgName: actor.org.name,
  now: now.toISOString(),
  tick,
  newId,
});

export const beginChange = (write: MemberWrite, { record }: Loaded): Change =>
  new Change(record, momentOf(write));

/** Tells everyone who could read the document before, or can now. */
function publishDocument(outbox: Outbox, id: string, { before, after }: Omit<Effect, 'custody'>): void {
  const subject = subjects.document(id);
  const earliest = new Map<string, number>();
  for (const { audience, since } of [...(before?.access ?? []), ...(after?.access ?? [])])
    earliest.set(audience, Math.min(since, earliest.get(audience) ?? since));
  for (const [audience, since] of earliest) outbox.publish({ audience, subject, since });
}

/** Stores a locked document's change at the transaction's end, with all that follows: lists, notifications and the feed. */
export async function saveChange(write: MemberWrite, change: Change): Promise<void> {
  const { outbox } = write;
  const { rows, known } = outbox.documents;
  if (change.wantsIncomingNo) giveIncomingNo(change, await takeNumber(write, 'incoming'));
  const {
    record,
    readRevision,
    moment: { actor },
  } = change;
  const { id, title } = record.facts;
  const subject = subjects.document(id);
  const senders = sendersAloneAffected(change);
  for (const audience of senders ?? []) outbox.publish({ audience, subject });
  for (const effect of senders ? [] : conclude(change)) {
    if (addCustodyRows(rows, change, effect)) outbox.refreshInboxes(id, effect.custody.orgId);
    publishDocument(outbox, id, effect);
  }
  addRecordRows(rows, change);
  addActorRows(rows, change);
  const reads = known.get(id)?.reads ?? {};
  if (readRevision !== null) {
    reads[actor.id] = readRevision;
    outbox.refreshInboxes(id, actor.orgId);
    outbox.publish({ audience: actor.id, subject });
  }
  known.set(id, { record, reads });
  for (const notice of change.notices) outbox.notify({ refId: id, title, except: actor.id, ...notice });
}

/** Stores one change, and answers with the document as the actor now sees it. */
export async function saveAndShow(
  call: Context & Write,
  change: Change,
  loaded?: Loaded,
): Promise<DocumentView> {
  await saveChange(call, change);
  const readRevision = change.readRevision ?? loaded?.readRevision ?? null;
  return requireView(call, { record: change.record, readRevision }).document;
}
