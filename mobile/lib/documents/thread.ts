import { compareText, type DocumentView } from '@docflow/domain';

type Linked = Pick<DocumentView, 'id' | 'replyToId' | 'createdAt'>;

/** The documents among `known` that are tied to this one by replies, itself included, oldest first. */
export function threadAmong<Item extends Linked>(known: readonly Item[], start: Item): Item[] {
  const replies = known.filter(({ replyToId }) => replyToId);
  const thread = new Map([[start.id, start]]);
  for (const { id, replyToId } of thread.values()) {
    const answered = replyToId && known.find((item) => item.id === replyToId);
    if (answered) thread.set(answered.id, answered);
    for (const reply of replies) if (reply.replyToId === id) thread.set(reply.id, reply);
  }
  return [...thread.values()].sort((a, b) => compareText(a.createdAt, b.createdAt));
}
