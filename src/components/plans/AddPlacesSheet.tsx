import { formatQuantity, type CitySummary, type PlanPlace } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { ListSkeleton, QueryState, Sheet } from '@/components/ui';
import { useCityPlans } from '@/hooks/plans/useCityPlans';
import { useSavedItems } from '@/hooks/plans/useSavedItems';

import { SavePlacesForm } from './SavePlacesForm';

interface AddPlacesProps {
  places: PlanPlace[];
  city: CitySummary;
  onClose: () => void;
}

function AddPlacesContent({ places, city, onClose }: AddPlacesProps): ReactElement {
  const cityPlans = useCityPlans(city.id);
  const { savedItems } = useSavedItems(places[0]);
  return (
    <QueryState
      query={cityPlans}
      skeleton={<ListSkeleton rowCount={3} />}
      isEmpty={() => false}
      offlineMessage="Saving needs a connection."
    >
      {(plans) => (
        <SavePlacesForm
          places={places}
          city={city}
          cityPlans={plans}
          savedItems={places.length === 1 ? savedItems : []}
          onDone={onClose}
        />
      )}
    </QueryState>
  );
}

/** Adds places to a chosen or new plan and day. */
export function AddPlacesSheet({
  isOpen,
  ...props
}: AddPlacesProps & { isOpen: boolean }): ReactElement {
  const placeCount = props.places.length;
  const title =
    placeCount === 1 ? 'Save to plan' : `Add ${formatQuantity(placeCount, 'place')} to a plan`;
  return (
    <Sheet isOpen={isOpen && placeCount > 0} onClose={props.onClose} title={title}>
      <AddPlacesContent {...props} />
    </Sheet>
  );
}
