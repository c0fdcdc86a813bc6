import type { Notification, Page } from '@docflow/domain';

/** What this device has seen of the first page of the list. */
export interface Sightings {
  ids: string[];
  /** A recall can move an old notification up from the second page; up to this time none is new. */
  floor: string;
}

/** With no earlier sightings, the user has just signed in, and nothing on the page is news. */
export function sight(
  { items, next }: Page<Notification>,
  before: Sightings | undefined,
): { fresh: Notification[]; after: Sightings } {
  const fresh = before
    ? items.filter(({ id, read, at }) => !read && at > before.floor && !before.ids.includes(id))
    : [];
  const floor = (next !== null && items[items.length - 1]?.at) || '';
  return { fresh, after: { ids: items.map(({ id }) => id), floor } };
}
