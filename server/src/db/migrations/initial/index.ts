import { sql, type Migration } from 'kysely';
import { documents } from './documents';
import { people } from './people';
import { sync } from './sync';

export const initial: Migration = {
  async up(db) {
    for (const part of [people, documents, sync]) await sql.raw(part).execute(db);
  },
};
