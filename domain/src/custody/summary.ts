import { earliest } from '../basics/dates';
import type { DocumentSummary, Holder } from '../documents/shapes';
import { isClosed, progressOf, seenState } from './receipts';
import { crosses, isDelivery, isRecalled, recipientOf, toOrgOf } from './record';
import type { Slice } from './slice';

/** The organization's own holders, then the partners that have the document from it. */
export function holdersOf({ facts, custody, out }: Slice): Holder[] {
  const holders = new Map<string, Holder>();
  for (const { type, id, name, since, deadline } of custody.holds) {
    const earlier = holders.get(id);
    holders.set(id, {
      type,
      id,
      name,
      since: earlier?.since ?? since,
      deadline: earliest([earlier?.deadline ?? null, deadline ?? facts.deadline]),
    });
  }
  for (const step of out) {
    holders.set(step.toId, {
      ...recipientOf(step),
      since: holders.get(step.toId)?.since ?? step.at,
      deadline: step.deadline ?? facts.deadline,
      progress: progressOf(step),
    });
  }
  return [...holders.values()];
}

/** The deadline for someone who is watching: the earliest among holders that have yet to finish. */
export function watchedDeadline(slice: Slice, holders: Holder[]): string | null {
  const finished = new Set(slice.out.filter((step) => isClosed(step.receipt.state)).map((step) => step.toId));
  const working = holders.filter((holder) => !finished.has(holder.id));
  return earliest((working.length > 0 ? working : holders).map((holder) => holder.deadline));
}

function participants({ facts, custody, steps }: Slice): { orgIds: string[]; userIds: string[] } {
  const orgIds = new Set([facts.orgId, custody.orgId]);
  const userIds = new Set(facts.orgId === custody.orgId ? [facts.createdBy] : []);
  for (const step of steps) {
    if (step.fromOrgId === custody.orgId && step.action !== 'reassign') userIds.add(step.fromUserId);
    if (!isDelivery(step) || isRecalled(step) || step.copy) continue;
    if (crosses(step)) orgIds.add(step.fromOrgId).add(toOrgOf(step));
    if (step.toType === 'user') userIds.add(step.toId);
  }
  return { orgIds: [...orgIds], userIds: [...userIds] };
}

/** The document as everyone in one organization sees it. */
export function summaryOf(slice: Slice, holders: Holder[] = holdersOf(slice)): DocumentSummary {
  const { facts, custody } = slice;
  const { orgIds, userIds } = participants(slice);
  return {
    id: facts.id,
    orgId: facts.orgId,
    orgName: facts.orgName,
    refNo: facts.refNo,
    incomingNo: custody.incomingNo,
    title: facts.title,
    docType: facts.docType,
    direction: facts.direction,
    senderRef: facts.senderRef,
    correspondent: facts.correspondent,
    priority: facts.priority,
    deadline: facts.deadline,
    state: seenState(slice),
    revision: custody.revision,
    currentHolderIds: holders.map((holder) => holder.id),
    holderNames: holders.slice(0, 3).map((holder) => holder.name),
    participantOrgIds: orgIds,
    participantUserIds: userIds,
    needsReassignment: custody.state !== 'archived' && custody.holds.some((hold) => hold.stranded),
    attachmentCount: slice.files.length,
    createdBy: facts.orgId === custody.orgId ? facts.createdBy : null,
    createdAt: facts.createdAt,
    updatedAt: custody.updatedAt,
    movedAt: custody.movedAt,
  };
}
