import {
  formatDistance,
  formatPlanDay,
  formatQuantity,
  getRouteLengthKm,
  type PlanItem,
} from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { SectionHeader, type LabeledAction } from '@/components/ui';
import { useDistanceUnit } from '@/hooks/accounts/useDistanceUnit';

interface DayHeaderProps {
  day: number | null;
  stops: readonly PlanItem[];
  action?: LabeledAction;
}

export function DayHeader({ day, stops, action }: DayHeaderProps): ReactElement {
  const { distanceUnit } = useDistanceUnit();
  const details = [formatQuantity(stops.length, day === null ? 'place' : 'stop')];
  if (day !== null && stops.length > 1) {
    details.push(formatDistance(getRouteLengthKm(stops), distanceUnit));
  }
  return (
    <SectionHeader
      title={formatPlanDay(day)}
      detail={details.join(' · ')}
      action={action}
      className="min-h-11"
    />
  );
}
