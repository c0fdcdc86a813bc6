import { limits, type Page, type Party, type PartyType, type Recipient } from '@docflow/domain';
import { api } from '@/lib/api/client';

export interface Chosen extends Pick<Recipient, 'toType' | 'toId' | 'name' | 'detail'> {
  copy?: boolean;
}

export const chosenPartner = ({ id, name }: Party): Chosen => ({
  toType: 'org',
  toId: id,
  name,
  detail: null,
});

/** Whoever is chosen already stays as they are. */
export function withAdded(chosen: Chosen[], added: Chosen[]): Chosen[] {
  const ids = new Set(chosen.map(({ toId }) => toId));
  const fresh = added.filter(({ toId }) => !ids.has(toId));
  return [...chosen, ...fresh.map(({ toType, toId, name, detail }) => ({ toType, toId, name, detail }))];
}

export const without = (chosen: Chosen[], id: string): Chosen[] => chosen.filter(({ toId }) => toId !== id);

export type Group = PartyType | 'recent';

const groupOf = ({ recent, toType }: Recipient): Group => (recent ? 'recent' : toType);

/** The server's order, with a heading before each group. */
export const withHeadings = (recipients: Recipient[]): (Recipient | Group)[] =>
  recipients.flatMap((recipient, at) => {
    const before = recipients[at - 1];
    return before && groupOf(before) === groupOf(recipient) ? [recipient] : [groupOf(recipient), recipient];
  });

/** One page holds as many as a route may have, so a next page means too many. */
export async function fetchPartners(q: string): Promise<Page<Recipient>> {
  const params = { type: 'org', q, limit: limits.recipients };
  return (await api.get<Page<Recipient>>('/recipients', { params })).data;
}
