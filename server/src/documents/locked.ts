import type { DocumentRecord } from '@docflow/domain';
import type { Statement } from '../db/statements';
import { Rows } from './row-set';
import { statementsFor } from './statements';

export interface Stored {
  record: DocumentRecord;
  /** The latest revision that each of the users asked about has opened, if they have. */
  reads: Record<string, number>;
}

/** The documents that a transaction has locked, as its commands have left them. They are read and stored once. */
export class LockedDocuments {
  /** Null for one that does not exist. */
  readonly known = new Map<string, Stored | null>();
  rows = new Rows();

  /** The statements that bring the database up to date. */
  flush(): Statement[] {
    const statements = statementsFor(this.rows);
    this.rows = new Rows();
    this.known.clear();
    return statements;
  }
}
