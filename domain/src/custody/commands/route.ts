import { requireNotPast } from '../../basics/dates';
import { invalid } from '../../basics/refusal';
import type { RouteInput } from '../../documents/inputs';
import type { Party } from '../../documents/shapes';
import type { Change, StepDetails } from '../change';
import type { Hold } from '../record';
import { isSentByDefault } from '../standing';
import { takeUp, type Position } from './begin';
import { coverFiles, deliver, handOff, hasClosed, holdFrom, replaceHolds } from './deliver';

export interface RouteSetting {
  today: string;
  /** Those of the named recipients that can be routed to: active, staffed or linked. */
  reachable: Party[];
  /** Partners with which the organization exchanged the document that this one answers. */
  replyPartners: string[];
}

const unreachable = {
  user: 'A recipient is not an active user of your organization',
  department: 'A recipient department does not exist or has no active member',
  org: 'A recipient organization is not an active partner',
};

/** Merges duplicates; being asked to act wins over getting a copy. */
function recipientsOf(input: RouteInput, reachable: Party[]): { to: Party; copy: boolean }[] {
  const parties = new Map(reachable.map((party) => [party.id, party]));
  const merged = new Map<string, { to: Party; copy: boolean }>();
  for (const { toType, toId, copy = false } of input.recipients) {
    const to = parties.get(toId);
    if (to?.type !== toType) throw invalid('recipients', unreachable[toType]);
    merged.set(toId, { to, copy: copy && (merged.get(toId)?.copy ?? true) });
  }
  return [...merged.values()];
}

function leavingFiles({ slice, viewer }: Position, ticked: string[] | null | undefined): string[] {
  if (ticked?.some((id) => !slice.files.some((file) => file.id === id)))
    throw invalid('attachmentIds', 'A ticked file is not attached to this document');
  const leaving = slice.files.filter((file) =>
    ticked ? ticked.includes(file.id) : isSentByDefault(file, viewer),
  );
  return leaving.map((file) => file.id);
}

export function route(change: Change, position: Position, input: RouteInput, setting: RouteSetting): void {
  requireNotPast(input.deadline, { field: 'deadline', today: setting.today });
  const recipients = recipientsOf(input, setting.reachable);
  const fileIds = leavingFiles(position, input.attachmentIds);
  const partners = recipients.map(({ to }) => to).filter((to) => to.type === 'org');
  const closed = partners.find((partner) => hasClosed(change, partner.id));
  if (closed) throw invalid('recipients', `${closed.name} has already completed this document`);
  const senders = position.standing.receivedFrom;
  const actors = recipients.filter(({ copy }) => !copy);
  if (input.sendBack && !(actors.length === 1 && senders.some(({ id }) => id === actors[0]?.to.id)))
    throw invalid('recipients', 'A document is sent back to the one partner that it came from');

  takeUp(change, position);
  const details: StepDetails = {
    action: 'route',
    note: input.note ?? undefined,
    deadline: input.deadline ?? undefined,
    groupId: recipients.length > 1 ? change.moment.newId() : undefined,
  };
  const { state, knowsReplyTo } = position.slice.custody;
  const holds: Hold[] = [];
  for (const { to, copy } of recipients) {
    if (to.type === 'org') {
      const revealsReplyTo = knowsReplyTo && setting.replyPartners.includes(to.id);
      handOff(change, to, { ...details, sendBack: input.sendBack || undefined }, { fileIds, revealsReplyTo });
    } else {
      const step = deliver(change, to, { ...details, copy: copy || undefined });
      if (!copy) holds.push(holdFrom(step));
    }
  }
  if (partners.length > 0) coverFiles(change, fileIds);
  replaceHolds(change, holds, state === 'approved' ? state : 'in_circulation');
}
