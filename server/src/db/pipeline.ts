import {
  CompiledQuery,
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type DatabaseConnection,
} from 'kysely';
import type { Db } from './connect';
import type { Statement } from './statements';

/** One connection on which statements run in the order they were sent, with no wait for each answer. */
export interface Pipeline {
  db: Db;
  /** Sends at once. Whatever is asked later sees its effect, and `settled` reports its failure. */
  send(statement: Statement | string): void;
  /** Rejects with the first failure among all that was sent. */
  settled(): Promise<void>;
}

const builders = new WeakMap<DatabaseConnection, Db>();

/** Kysely's own `connection()` would hold each statement back until the one before has been answered. */
function builderOn(connection: DatabaseConnection): Db {
  const driver = Object.assign(new DummyDriver(), { acquireConnection: async () => connection });
  const db: Db = new Kysely({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new PostgresAdapter(),
      createQueryCompiler: () => new PostgresQueryCompiler(),
      createIntrospector: (self) => new PostgresIntrospector(self),
    },
  });
  builders.set(connection, db);
  return db;
}

export const withPipeline = <Result>(
  pool: Db,
  work: (pipeline: Pipeline) => Promise<Result>,
): Promise<Result> =>
  pool.getExecutor().provideConnection((connection) => {
    const db = builders.get(connection) ?? builderOn(connection);
    const answers: Promise<unknown>[] = [];
    return work({
      db,
      send(statement) {
        const compiled = typeof statement === 'string' ? CompiledQuery.raw(statement) : statement.compile(db);
        const answer = connection.executeQuery(compiled);
        answer.catch(() => {});
        answers.push(answer);
      },
      async settled() {
        for (const answer of answers) await answer;
      },
    });
  });
