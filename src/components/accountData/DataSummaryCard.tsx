import { Fragment, type ComponentProps, type ReactElement } from 'react';

import { Card, Divider, ListRow } from '@/components/ui';

export type DataSummaryRow = Pick<
  ComponentProps<typeof ListRow>,
  'icon' | 'accent' | 'title' | 'subtitle'
>;

export function DataSummaryCard({ rows }: { rows: DataSummaryRow[] }): ReactElement {
  return (
    <Card isPadded={false}>
      {rows.map((row, index) => (
        <Fragment key={row.title}>
          {index > 0 && <Divider />}
          <ListRow {...row} className="py-1" />
        </Fragment>
      ))}
    </Card>
  );
}
