// Many documents as one list per field. Like values then sit together, and compress about a quarter smaller.
import { z } from 'zod';
import type { DocumentBundle } from './protocol';

/** The values of one field, row by row: as they are, all the same, as lists laid end to end, or as objects. */
export type Column =
  | unknown[]
  | { same: unknown }
  | { lengths: number[]; items: Column }
  | { fields: Record<string, Column>; onlyIn: Record<string, number[]> };

type Fields = Record<string, unknown>;

export const documentTableSchema = z.object({ count: z.int(), column: z.unknown() });
export type DocumentTable = z.infer<typeof documentTableSchema>;

function packObjects(rows: Fields[]): Column {
  const names = new Set<string>();
  for (const row of rows) for (const name in row) names.add(name);
  const fields: Record<string, Column> = {};
  const onlyIn: Record<string, number[]> = {};
  for (const name of names) {
    const values = rows.map((row) => row[name]).filter((value) => value !== undefined);
    if (values.length === 0) continue;
    fields[name] = pack(values);
    if (values.length < rows.length)
      onlyIn[name] = rows.flatMap((row, at) => (row[name] === undefined ? [] : at));
  }
  return { fields, onlyIn };
}

const isObject = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function pack(values: unknown[]): Column {
  if (values.length === 0) return values;
  if (values.every(Array.isArray))
    return { lengths: values.map(({ length }) => length), items: pack(values.flat()) };
  if (values.every(isObject)) return packObjects(values);
  return values.every((value) => value === values[0]) ? { same: values[0] } : values;
}

function unpack(column: Column, count: number): unknown[] {
  if (Array.isArray(column)) return column;
  if ('same' in column) return new Array<unknown>(count).fill(column.same);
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
export const toDocumentTable = (bundles: DocumentBundle[]): DocumentTable => ({
  count: bundles.length,
  column: pack(
    bundles.map((bundle) => ({
      ...bundle,
      steps: bundle.steps.map((step) => ({ ...step, documentId: '' })),
      comments: bundle.comments.map((comment) => ({ ...comment, parentId: '' })),
    })),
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
