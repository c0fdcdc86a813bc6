import { sql, type RawBuilder } from 'kysely';

export type Statement = RawBuilder<unknown>;

/** Rows as a table in one parameter, so that a statement's text is the same for any number of them. */
export const rowsOf = (rows: object[], columns: string): Statement =>
  sql`json_to_recordset(${JSON.stringify(rows)}::json) as t(${sql.raw(columns)})`;

/** A table with the one column `id`. */
export const idsTable = (ids: string[]): Statement => sql`(select unnest(${ids}::text[]) collate "C" as id)`;

/** The statement for these rows, or none when there are none. */
export const forRows = (
  rows: object[],
  columns: string,
  make: (table: Statement) => Statement,
): Statement[] => (rows.length > 0 ? [make(rowsOf(rows, columns))] : []);

/** Makes the statement that stores some rows. */
export type Writer = (rows: object[]) => Statement[];

const namesIn = (columns: string): string[] =>
  columns.split(', ').map((column) => column.split(' ')[0] ?? '');

/** `columns` are names with types, such as `id text, count int`. */
export function inserting(table: string, columns: string, onConflict = ''): Writer {
  const into = sql.raw(`insert into ${table} (${namesIn(columns).join()})`);
  const ending = sql.raw(onConflict);
  return (rows) => forRows(rows, columns, (source) => sql`${into} select * from ${source} ${ending}`);
}

/** Inserts rows, and on a known key replaces the other columns. */
export function upserting(table: string, key: string, rest: string): Writer {
  const updates = namesIn(rest).map((name) => `${name} = excluded.${name}`);
  return inserting(
    table,
    `${key}, ${rest}`,
    `on conflict (${namesIn(key).join()}) do update set ${updates.join()}`,
  );
}

/**
 * Joins writes into one statement, or none when there are none. Statement `n` is named `sn` for later ones to select from.
 * They do not see each other's changes, and no two may change one row.
 */
export function together(statements: Statement[]): Statement[] {
  const named = statements.map((statement, index) => sql`${sql.raw(`s${index}`)} as (${statement})`);
  return named.length > 0 ? [sql`with ${sql.join(named)} select`] : [];
}

/** A LIKE pattern that finds folded text anywhere, with `%` and `_` taken literally. */
export const containing = (folded: string): string => `%${folded.replace(/[\\%_]/g, '\\$&')}%`;
