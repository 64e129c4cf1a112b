import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { SwitchRow } from '@/components/ui';
import { useAccount } from '@/hooks/common/useAccount';
import type { InsightForm } from '@/hooks/compose/useInsightForm';
import { useStats } from '@/hooks/stats/useStats';

/** Shown when a public trip covers the city, or while it is on, so that it can be turned off. */
export function VisitField({ form: { control } }: { form: InsightForm }): ReactElement | null {
  const { field } = useController({ control, name: 'showsVisit' });
  const city = useWatch({ control, name: 'place' })?.city;
  const publicStats = useStats(useAccount().uid, { isPublicOnly: true }).data;
  const hasPublicTrip = publicStats?.cities.some(({ id }) => id === city?.id);
  if (!city || !(hasPublicTrip || field.value)) return null;
  return (
    <SwitchRow
      label="Show when I was here"
      description={`Adds “Was here” with the month of your public trip to ${city.name}.`}
      icon="calendar-outline"
      value={field.value}
      onValueChange={field.onChange}
      className="-mt-2"
    />
  );
}
