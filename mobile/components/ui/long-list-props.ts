import type { ReactElement } from 'react';

export interface LongListProps<Row extends { id: string }> {
  rows: Row[];
  /** A phone builds its list anew for another kind of rows, since it then starts with only a few. */
  kind: string;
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
