/** The changes to one table. Of several to one key the last counts, since a statement may touch a row only once. */
export class RowSet<Row extends object = object> {
  private readonly changes = new Map<string, { row: Row; kept: boolean }>();

  get(key: string): Row | undefined {
    return this.changes.get(key)?.row;
  }

  put(key: string, row: Row): void {
    this.changes.set(key, { row, kept: true });
  }

  remove(key: string, row: Row): void {
    this.changes.set(key, { row, kept: false });
  }

  /** Leaves the key as it is stored. */
  forget(key: string): void {
    this.changes.delete(key);
  }

  kept(): Row[] {
    return [...this.changes.values()].filter(({ kept }) => kept).map(({ row }) => row);
  }

  removed(): Row[] {
    return [...this.changes.values()].filter(({ kept }) => !kept).map(({ row }) => row);
  }
}

/** What has yet to be stored of some documents. */
export class Rows {
  readonly documents = new RowSet();
  readonly custodies = new RowSet<{ marks: string | undefined; [column: string]: unknown }>();
  readonly searchable = new RowSet();
  readonly steps = new RowSet();
  readonly files = new RowSet();
  readonly access = new RowSet();
  readonly reads = new RowSet();
  readonly sent = new RowSet();
  /** Custodies whose marks have changed. */
  readonly remarked = new RowSet();
  readonly counts = new RowSet<{ org_id: string; state: string; pending_with: string[]; count: number }>();
}
