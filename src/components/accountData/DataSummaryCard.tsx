import type { ComponentProps, ReactElement } from 'react';

import { ListCard, ListRow } from '@/components/ui';

export type DataSummaryRow = Pick<
  ComponentProps<typeof ListRow>,
  'icon' | 'accent' | 'title' | 'subtitle'
>;

export function DataSummaryCard({ rows }: { rows: DataSummaryRow[] }): ReactElement {
  return (
    <ListCard>
      {rows.map((row) => (
        <ListRow key={row.title} {...row} className="py-1" />
      ))}
    </ListCard>
  );
}
