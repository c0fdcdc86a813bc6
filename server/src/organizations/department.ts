import { foldText, invalid, notFound, type Department } from '@docflow/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../api/endpoint';
import { taken } from '../api/refusals';
import type { Tables } from '../db/tables';
import { errorCode } from '../operator-error';

const UNIQUE_VIOLATION = '23505';

/** The departments of the actor's organization, deleted ones aside. */
export const departmentsOf = ({
  db,
  actor,
  now,
}: Context): SelectQueryBuilder<Tables, 'departments', Department> =>
  db
    .selectFrom('departments')
    .select(['id', 'org_id as orgId', 'name', 'created_at as createdAt'])
    .select(
      sql<number>`(select count(*) from users where department_id = departments.id) + (select count(*)
        from invitations where department_id = departments.id and expires_at > ${now.toISOString()})`.as(
        'userCount',
      ),
    )
    .where('org_id', '=', actor.orgId)
    .where('deleted_at', 'is', null);

export const findDepartment = (context: Context, id: string): Promise<Department> =>
  departmentsOf(context).where('id', '=', id).executeTakeFirstOrThrow(notFound);

/** The name of the department that a form's `departmentId` gives, if it gives one. */
export async function chosenDepartmentName(context: Context, id: string | null): Promise<string | null> {
  if (id === null) return null;
  const { name } = await departmentsOf(context)
    .clearSelect()
    .select('name')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => invalid('departmentId', "Choose one of your organization's departments"));
  return name;
}

/** Names clash whatever their case and spacing. Accents count, since they make different words. */
export const nameColumns = (
  name: string,
): Pick<Tables['departments'], 'name' | 'name_key' | 'search_text'> => ({
  name,
  name_key: name.toUpperCase().toLowerCase().normalize('NFC').replace(/\s+/g, ' '),
  search_text: foldText(name),
});

export function refuseTakenName(error: unknown): never {
  throw errorCode(error) === UNIQUE_VIOLATION
    ? taken('name', 'A department with this name already exists')
    : error;
}
