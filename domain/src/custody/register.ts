import type { DocumentSummary, RegisterLine } from '../documents/shapes';
import { isHandOff, isRecalled } from './record';
import { isArrivalIn, type Slice } from './slice';

/** The part of a register line that the summary lacks. */
export interface RegisterEntry extends Pick<RegisterLine, 'direction' | 'party'> {
  at: string;
}

/** Up to three names, and how many more there are. */
export const nameList = (names: string[], count = names.length): string =>
  names.slice(0, 3).join(', ') + (count > 3 ? ` +${count - 3}` : '');

/** Null when the document has no line in this organization's register. */
export function registerEntryOf({ facts, custody, steps }: Slice): RegisterEntry | null {
  if (facts.orgId !== custody.orgId) {
    const arrival = steps.find((step) => isArrivalIn(custody.orgId, step));
    return arrival ? { direction: 'incoming', party: arrival.fromOrgName ?? '', at: arrival.at } : null;
  }
  const handOffs = steps.filter((step) => isHandOff(step) && step.fromOrgId === custody.orgId);
  const registered = facts.createdByClerk && facts.direction !== 'internal' && custody.state !== 'draft';
  if (!registered && handOffs.length === 0) return null;

  const direction = facts.direction === 'incoming' ? 'incoming' : 'outgoing';
  const partners = direction === 'outgoing' ? handOffs.filter((step) => !isRecalled(step)) : [];
  const names = new Set([
    ...(facts.correspondent ? [facts.correspondent] : []),
    ...partners.map((s) => s.toName),
  ]);
  return { direction, party: nameList([...names]), at: facts.createdAt };
}

export const registerLineOf = (
  summary: DocumentSummary,
  line: Pick<RegisterLine, 'direction' | 'party' | 'date' | 'readable'>,
): RegisterLine => ({
  id: summary.id,
  documentId: summary.id,
  refNo: summary.refNo,
  incomingNo: summary.incomingNo,
  senderRef: summary.senderRef,
  date: line.date,
  title: summary.title,
  direction: line.direction,
  party: line.party,
  state: summary.state,
  location: nameList(summary.holderNames, summary.currentHolderIds.length),
  readable: line.readable,
});

/** Reference numbers and incoming numbers are two series, each per organization and year. */
export type Series = 'ref' | 'incoming';

export const formatNumber = (code: string, series: Series, year: number, number: number): string =>
  `${code}${series === 'incoming' ? '-IN' : ''}-${year}-${String(number).padStart(5, '0')}`;
