// Most of the answer to a queue of comments would be their own text, which the device has just sent.
import type { Comment } from '../people/comments';
import type { Echo, SyncAction } from './protocol';

type Fields = Record<string, unknown>;

/** An action's body may be any JSON. */
const gist = ({ parentId, text }: { parentId?: unknown; text?: unknown }): string =>
  typeof parentId === 'string' && typeof text === 'string' ? parentId + text : '';

/** A comment that holds all of an action's body becomes that action's place, and its own other fields. */
export function toEchoes(comments: Comment[], actions: SyncAction[]): (Comment | Echo)[] {
  const places = new Map(actions.map(({ body }, place) => [gist(body ?? {}), place]));
  return comments.map((comment) => {
    const echoOf = places.get(gist(comment));
    if (echoOf === undefined) return comment;
    const sent = Object.entries(actions[echoOf]?.body as Fields);
    const rest: Fields = { ...comment };
    if (sent.some(([name, value]) => rest[name] !== value)) return comment;
    for (const [name] of sent) delete rest[name];
    return { echoOf, ...rest };
  });
}

export const fromEchoes = (comments: (Comment | Echo)[], actions: SyncAction[]): Comment[] =>
  comments.map((comment) => {
    if (!('echoOf' in comment)) return comment;
    const { echoOf, ...rest } = comment;
    return { ...(actions[echoOf]?.body as Comment), ...rest } as Comment;
  });
