import { earliest } from '../basics/dates';
import type { DocumentView } from '../documents/shapes';
import { audiencesOf, type Viewer } from '../people/rights';
import { isDelivery, isRecalled, toOrgOf, type Hold } from './record';
import type { Slice } from './slice';

/** What a document is to one audience: a user, a department or a registry. */
export interface Access {
  audience: string;
  /** The tick since which it may read. Someone who left before that may not. */
  since: number;
  /** The tick at which it first held the document. */
  heldSince: number | null;
  /** It reads through a task alone: fields and files, no Timeline and no comments. */
  taskOnly: boolean;
  /** It holds the document, and the document is not archived. */
  waiting: boolean;
  /** The revision that a member must have opened for the document to count as read. */
  revision: number;
  dueOn: string | null;
}

export function accessList({ facts, custody, steps }: Slice): Map<string, Access> {
  const list = new Map<string, Access>();
  const grant = (audience: string, since: number, holds: boolean, taskOnly = false): Access => {
    const blank = { heldSince: null, waiting: false, revision: 0, dueOn: null };
    const access: Access = list.get(audience) ?? { audience, since, taskOnly, ...blank };
    if (holds) access.heldSince ??= since;
    list.set(audience, access);
    return access;
  };

  if (facts.orgId === custody.orgId) grant(facts.createdBy, 0, true);
  for (const step of steps) {
    if (step.action === 'recall' && step.fromOrgId === custody.orgId && !step.copy)
      grant(step.fromUserId, step.tick, true);
    if (!isDelivery(step) || isRecalled(step) || toOrgOf(step) !== custody.orgId) continue;
    const access = grant(step.toId, step.tick, !step.copy);
    if (step.copy) access.revision = step.revision ?? 0;
  }
  for (const userId of custody.taskReaders) grant(userId, 0, false, true);

  for (const hold of custody.state === 'archived' ? [] : custody.holds) {
    const access = grant(hold.id, 0, true);
    access.waiting = true;
    access.revision = Math.max(access.revision, hold.revision);
    access.dueOn = earliest([access.dueOn, hold.deadline ?? facts.deadline]);
  }
  return list;
}

export function holdsOf({ custody }: Slice, viewer: Viewer): Hold[] {
  const audiences = audiencesOf(viewer);
  return custody.holds.filter((hold) => audiences.includes(hold.id));
}

export interface Reader {
  access: DocumentView['access'];
  /** The entries of the audiences that the viewer belongs to now. */
  current: Access[];
}

/** How the viewer comes to read the document, or null when they may not. */
export function readerOf(slice: Slice, viewer: Viewer): Reader | null {
  const list = accessList(slice);
  const current = audiencesOf(viewer).flatMap((audience) => list.get(audience) ?? []);
  const spans = [
    ...current.map((entry) => ({ entry, until: Infinity })),
    ...Object.entries(viewer.former).flatMap(([audience, until]) => {
      const entry = list.get(audience);
      return entry && entry.since <= until ? [{ entry, until }] : [];
    }),
  ];
  if (spans.length === 0) return null;
  if (holdsOf(slice, viewer).length > 0) return { access: 'holder', current };
  if (spans.some(({ entry, until }) => entry.heldSince !== null && entry.heldSince <= until))
    return { access: 'former', current };
  return { access: spans.every(({ entry }) => entry.taskOnly) ? 'task' : 'copy', current };
}
