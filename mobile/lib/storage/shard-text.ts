// A shard as text: one line an entry with its steps and comments, then one line that lists the entries without them.
// They are most of the text and no list shows them, so each entry's are parsed when they are first read.
import type { DocumentBundle } from '@docflow/domain';
import { subjectOf, type Entry } from '../sync/cache';
import { compactJson } from './compact-json';
import { parseStored } from './layout';

type History = Pick<DocumentBundle, 'steps' | 'comments'>;

// Remembered, since a change to one entry has all the others in its shard stored again.
const texts = new WeakMap<Entry, string[]>();

function split(entry: Entry): [listed: object, history: History | null] {
  if (!('document' in entry.bundle)) return [entry, null];
  const { steps, comments, ...bundle } = entry.bundle;
  return [
    { ...entry, bundle },
    { steps, comments },
  ];
}

function textsOf(entry: Entry): string[] {
  const known = texts.get(entry) ?? split(entry).map((part) => compactJson(JSON.stringify(part)));
  texts.set(entry, known);
  return known;
}

export function encodeShard(shard: Entry[]): string {
  const parts = shard.map(textsOf);
  return [...parts.map(([, history]) => history), `[${parts.map(([listed]) => listed).join()}]`].join('\n');
}

function withHistory(listed: Omit<DocumentBundle, keyof History>, line: string): DocumentBundle {
  let parsed: History | undefined;
  const history = (): History => (parsed ??= parseStored<History>(line) ?? { steps: [], comments: [] });
  return {
    get steps() {
      return history().steps;
    },
    get comments() {
      return history().comments;
    },
    ...listed,
  };
}

/** The first release wrote the last line alone, with everything in it. */
export const isInOnePiece = (text: string | null | undefined): boolean => !text?.includes('\n');

// Only the outline is checked: validating 2,000 documents would take a tablet seconds at every start.
const isEntry = (entry: Entry | null, history: string | undefined): boolean =>
  typeof entry?.size === 'number' &&
  (Array.isArray(entry.bundle?.comments) || Boolean(entry.bundle && history?.endsWith(']}'))) &&
  Boolean(subjectOf(entry.bundle)?.id);

/** Undefined when the shard is missing or damaged. */
export function decodeShard(text: string | null | undefined): Entry[] | undefined {
  const lines = text?.split('\n') ?? [];
  const shard = parseStored<Entry[]>(lines.pop());
  if (!Array.isArray(shard) || !shard.every((entry, at) => isEntry(entry, lines[at]))) return undefined;
  if (lines.length === 0) return shard;
  if (lines.length !== shard.length) return undefined;
  return shard.map((entry, at) =>
    'document' in entry.bundle ? { ...entry, bundle: withHistory(entry.bundle, lines[at] as string) } : entry,
  );
}
