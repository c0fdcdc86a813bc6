// Where things are stored. The queue's keys and records must stay readable by every later version.

export type Area = 'queue' | 'cache' | 'kept';

export const SERVER_KEY = 'docflow/server';

/** Names one user on one server, in characters that any file system takes. */
export const ownerOf = (serverUrl: string, userId: string): string =>
  `${userId}.${serverUrl.replace(/[^A-Za-z0-9.]/g, (character) => `_${character.charCodeAt(0).toString(16)}`)}`;

export const prefixOf = (owner: string, area: Area): string => `docflow/${owner}/${area}/`;

/** The owner of a key that sign-out wipes, which the queue's keys are not. */
export const wipeableOwner = (key: string): string | undefined =>
  /^docflow\/([^/]+)\/(?:cache|kept)\//.exec(key)?.[1];

/** Stored JSON, or undefined when it is missing or damaged. */
export function parseStored<Value>(text: string | null | undefined): Value | undefined {
  try {
    return (JSON.parse(text ?? '') as Value | null) ?? undefined;
  } catch {
    return undefined;
  }
}

/** A write failed even after the cache gave up its room. */
export class StorageFullError extends Error {}
