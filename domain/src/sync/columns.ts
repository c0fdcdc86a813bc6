// Many documents as one list per field. Like values then sit together, and compress about a quarter smaller.
import { z } from 'zod';
import type { DocumentBundle } from './protocol';

/** The values of one field, row by row. The last two forms are used only in a `tight` table. */
export type Column =
  | unknown[]
  | { same: unknown }
  /** Lists, laid end to end. */
  | { lengths: number[]; items: Column }
  /** Objects. A field that some lack names the rows that have it. */
  | { fields: Record<string, Column>; onlyIn: Record<string, number[]> }
  /** Each row's place among a few different values. */
  | { choices: unknown[]; picks: number[] }
  /** Instants, each in milliseconds after the one before, and the first after 1970. */
  | { gaps: (number | null)[] };

type Fields = Record<string, unknown>;

export const documentTableSchema = z.object({ count: z.int(), column: z.unknown() });
export type DocumentTable = z.infer<typeof documentTableSchema>;

function packObjects(rows: Fields[], tight: boolean): Column {
  const names = new Set<string>();
  for (const row of rows) for (const name in row) names.add(name);
  const fields: Record<string, Column> = {};
  const onlyIn: Record<string, number[]> = {};
  for (const name of names) {
    const values = rows.map((row) => row[name]).filter((value) => value !== undefined);
    if (values.length === 0) continue;
    fields[name] = pack(values, tight);
    if (values.length < rows.length)
      onlyIn[name] = rows.flatMap((row, at) => (row[name] === undefined ? [] : at));
  }
  return { fields, onlyIn };
}

const isObject = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function asChoices(values: unknown[]): Column | null {
  const places = new Map<unknown, number>();
  const picks: number[] = [];
  for (const value of values) {
    const place = places.get(value) ?? places.size;
    if (places.set(value, place).size > values.length / 4) return null;
    picks.push(place);
  }
  return { choices: [...places.keys()], picks };
}

function asGaps(values: unknown[]): Column | null {
  const gaps: (number | null)[] = [];
  let last = 0;
  for (const value of values) {
    // With a longer year, a gap could be too large to be exact.
    const instant = typeof value === 'string' && value.length === 24 ? new Date(value) : null;
    if (value !== null && (!instant || instant.toJSON() !== value)) return null;
    gaps.push(instant && instant.getTime() - last);
    last = instant?.getTime() ?? last;
  }
  return { gaps };
}

function pack(values: unknown[], tight: boolean): Column {
  if (values.length === 0) return values;
  if (values.every(Array.isArray))
    return { lengths: values.map(({ length }) => length), items: pack(values.flat(), tight) };
  if (values.every(isObject)) return packObjects(values, tight);
  if (values.every((value) => value === values[0])) return { same: values[0] };
  return (tight && (asGaps(values) ?? asChoices(values))) || values;
}

function unpack(column: Column, count: number): unknown[] {
  if (Array.isArray(column)) return column;
  if ('same' in column) return new Array<unknown>(count).fill(column.same);
  if ('choices' in column) return column.picks.map((place) => column.choices[place]);
  if ('gaps' in column) {
    let last = 0;
    return column.gaps.map((gap) => (gap === null ? null : new Date((last += gap)).toJSON()));
  }
  if ('lengths' in column) {
    const items = unpack(
      column.items,
      column.lengths.reduce((sum, length) => sum + length, 0),
    );
    let end = 0;
    return column.lengths.map((length) => items.slice(end, (end += length)));
  }
  const { fields, onlyIn } = column;
  // Copies of one object share its layout; one that grows name by name becomes a slow hash table.
  const blank = Object.fromEntries(
    Object.keys(fields).flatMap((name) => (onlyIn[name] ? [] : [[name, null]])),
  );
  const rows = Array.from({ length: count }, (): Fields => ({ ...blank }));
  for (const [name, field] of Object.entries(fields)) {
    const places = onlyIn[name];
    unpack(field, places?.length ?? count).forEach(
      (value, at) => ((rows[places?.[at] ?? at] as Fields)[name] = value),
    );
  }
  return rows;
}

/** Steps and comments leave their document's id blank. */
export const toDocumentTable = (bundles: DocumentBundle[], tight: boolean): DocumentTable => ({
  count: bundles.length,
  column: pack(
    bundles.map((bundle) => ({
      ...bundle,
      steps: bundle.steps.map((step) => ({ ...step, documentId: '' })),
      comments: bundle.comments.map((comment) => ({ ...comment, parentId: '' })),
    })),
    tight,
  ),
});

export function fromDocumentTable({ count, column }: DocumentTable): DocumentBundle[] {
  const bundles = unpack(column as Column, count) as DocumentBundle[];
  for (const { document, steps, comments } of bundles) {
    for (const step of steps) step.documentId = document.id;
    for (const comment of comments) comment.parentId = document.id;
  }
  return bundles;
}
