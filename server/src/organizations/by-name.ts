import { sql, type RawBuilder } from 'kysely';
import { keyAfter } from '../api/paging';

/** Keeps the rows after a cursor, in `search_text, id` order. The cursor is an id, since a name can be long. */
export function afterByName(
  table: 'departments' | 'users',
  orgId: string,
  cursor: string | undefined,
): RawBuilder<boolean> {
  const id = keyAfter(cursor, /^\w+$/);
  if (id === null) return sql.lit(true);
  return sql`(search_text, id) > (select search_text, id from ${sql.table(table)} where id = ${id} and org_id = ${orgId})`;
}
