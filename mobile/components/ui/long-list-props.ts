import type { ReactElement } from 'react';

export interface LongListProps<Row extends { id: string }> {
  rows: Row[];
  /** Says which rows were asked for. When it changes, the list starts again from its top. */
  listKey: string;
  /** No row is lower. The first frame draws as many as would then fill the view. */
  leastRowHeight: number;
  renderRow(row: Row): ReactElement;
  empty: ReactElement;
  footer: ReactElement;
  onEndReached(): void;
  /** A pull from the top, which a browser does not have. */
  onRefresh(): Promise<unknown>;
}
