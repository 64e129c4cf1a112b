import type { ReactElement } from 'react';

import { Text } from '@/components/ui';

/** The attribution that the city table's licence requires. */
export function GeoNamesCredit(): ReactElement {
  return (
    <Text variant="caption" tone="muted" className="py-3 text-center">
      City data from GeoNames, CC BY 4.0
    </Text>
  );
}
