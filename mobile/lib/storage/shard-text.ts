// A shard as text: one line an entry with its steps and comments, then one line that lists the entries without them.
// They are most of the text and no list shows them, so each entry's are parsed when they are first read.
import type { DocumentBundle } from '@docflow/domain';
import { subjectOf, type Entry } from '../sync/cache';
import { compactJson } from './compact-json';
import { parseStored } from './layout';

type History = Pick<DocumentBundle, 'steps' | 'comments'>;

interface Parts {
  /** The entry without its history. */
  listed: object;
  listedText?: string;
  /** Its history. */
  line: string;
}

// Remembered, since a change to one entry has all the others in its shard stored again.
const known = new WeakMap<Entry, Parts>();

const textOf = (part: object | null): string => compactJson(JSON.stringify(part));

function split(entry: Entry): Parts {
  if (!('document' in entry.bundle)) return { listed: entry, line: textOf(null) };
  const { steps, comments, ...bundle } = entry.bundle;
  return { listed: { ...entry, bundle }, line: textOf({ steps, comments }) };
}

function partsOf(entry: Entry): Parts {
  const parts = known.get(entry) ?? split(entry);
  known.set(entry, parts);
  return parts;
}

export function encodeShard(shard: Entry[]): string {
  const all = shard.map(partsOf);
  const list = all.map((parts) => (parts.listedText ??= textOf(parts.listed)));
  return [...all.map(({ line }) => line), `[${list.join()}]`].join('\n');
}

function withHistory(listed: Entry, line: string, onDamage: () => void): Entry {
  let parsed: History | undefined;
  const lost = (): History => {
    onDamage();
    return { steps: [], comments: [] };
  };
  const history = (): History => (parsed ??= parseStored<History>(line) ?? lost());
  const bundle = {
    get steps() {
      return history().steps;
    },
    get comments() {
      return history().comments;
    },
    ...(listed.bundle as Omit<DocumentBundle, keyof History>),
  };
  const entry = { ...listed, bundle };
  known.set(entry, { listed, line });
  return entry;
}

/** The first release wrote the last line alone, with everything in it. */
export const isInOnePiece = (text: string | null | undefined): boolean => !text?.includes('\n');

// Only the outline is checked: validating 2,000 documents would take a tablet seconds at every start.
const isEntry = (entry: Entry | null, history: string | undefined): boolean =>
  typeof entry?.size === 'number' &&
  (Array.isArray(entry.bundle?.comments) || Boolean(entry.bundle && history?.endsWith(']}'))) &&
  Boolean(subjectOf(entry.bundle)?.id);

/** Undefined when the shard is missing or damaged. Damage inside a history shows only when that is read. */
export function decodeShard(text: string | null | undefined, onDamage: () => void): Entry[] | undefined {
  const lines = text?.split('\n') ?? [];
  const shard = parseStored<Entry[]>(lines.pop());
  if (!Array.isArray(shard) || !shard.every((entry, at) => isEntry(entry, lines[at]))) return undefined;
  if (lines.length === 0) return shard;
  if (lines.length !== shard.length) return undefined;
  return shard.map((entry, at) =>
    'document' in entry.bundle ? withHistory(entry, lines[at] as string, onDamage) : entry,
  );
}
