// How a document's people are named to one viewer.
import type { DocumentRow, DocumentView, UserProfile } from '@docflow/domain';
import { phrase } from '@/lib/i18n/phrases';

type Me = Pick<UserProfile, 'id' | 'orgId'>;

const MOST_NAMED = 3;

/** "A, B, C and 57 others". `total` counts those whose names are not at hand too. */
export function listNames(names: string[], total = names.length): string {
  const named = names.slice(0, MOST_NAMED);
  const count = total - named.length;
  return count > 0 ? phrase('documents:people.more', { names: named.join(', '), count }) : named.join(', ');
}

export function nameFor(me: Me, id: string | undefined, name: string): string {
  if (id === me.id) return phrase('documents:people.you');
  return id === me.orgId ? phrase('documents:people.registry') : name;
}

export function whereItIs({ holderNames, currentHolderIds }: DocumentRow, me: Me): string {
  const names = holderNames.map((name, at) => nameFor(me, currentHolderIds[at], name));
  return phrase('documents:people.with', { names: listNames(names, currentHolderIds.length) });
}

/** The partner that it came from: the last to hand it here, else its owner. */
export const sendingPartner = (row: DocumentRow & Partial<DocumentView>, me: Me): string | undefined =>
  row.receivedFrom?.at(-1)?.name ?? (row.orgId === me.orgId ? undefined : row.orgName);

/** A row on the device knows who routed it here; one found on the server knows only its origin. */
export function senderOf(row: DocumentRow & Partial<DocumentView>, me: Me): string | undefined {
  const router = row.state === 'returned' || row.returnTo?.id === me.id ? undefined : row.returnTo?.name;
  const outsider = row.direction === 'incoming' ? (row.correspondent ?? undefined) : undefined;
  return router ?? sendingPartner(row, me) ?? outsider;
}

export const returnsTo = ({ returnTo }: DocumentView, me: Me): string =>
  returnTo ? nameFor(me, returnTo.id, returnTo.name) : '';
