import {
  CATEGORIES,
  DEFAULT_ITINERARY_DAY_COUNT,
  formatQuantity,
  PLAN_MAX_DAYS,
  suggestPlanName,
  toPlanPlace,
  type Category,
} from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { InterestChips } from '@/components/assistant/InterestChips';
import {
  ItineraryPreview,
  ItineraryPreviewSkeleton,
} from '@/components/assistant/ItineraryPreview';
import { CityPickerSheet } from '@/components/geo/CityPickerSheet';
import {
  Accordion,
  Button,
  Divider,
  EmptyState,
  FormScreen,
  QueryState,
  ScreenHeader,
  SelectField,
  Stepper,
} from '@/components/ui';
import { useCurrentUser } from '@/hooks/accounts/useCurrentUser';
import { useAssistantCity } from '@/hooks/assistant/useAssistantCity';
import { useItineraryProposal } from '@/hooks/assistant/useItineraryProposal';
import { useDocumentId } from '@/hooks/common/useDocumentId';
import { useCreatePlan } from '@/hooks/plans/useCreatePlan';
import type { ScreenProps } from '@/navigation/types';

/** In a shorter window, expanded fields would push the proposal out of view. */
const MIN_HEIGHT_FOR_EXPANDED_FIELDS = 700;

export function BuildItineraryScreen({
  navigation,
  route: { params },
}: ScreenProps<'BuildItinerary'>): ReactElement {
  const isShortScreen = useWindowDimensions().height < MIN_HEIGHT_FOR_EXPANDED_FIELDS;
  const user = useCurrentUser();
  const { city, selectCity, suggestions } = useAssistantCity(params?.city);
  const [isPickingCity, setIsPickingCity] = useState(false);
  const [dayCount, setDayCount] = useState(params?.dayCount ?? DEFAULT_ITINERARY_DAY_COUNT);
  const [interests, setInterests] = useState<Category[]>(
    params?.hasAllInterests ? [...CATEGORIES] : [...user.interests, 'other'],
  );
  const proposal = useItineraryProposal({ cityId: city.id, dayCount, interests });
  const planId = useDocumentId();
  const createPlan = useCreatePlan();
  const places = (proposal.data?.stopsByDay ?? []).flatMap((stops, index) =>
    stops.map((stop) => ({ ...toPlanPlace(stop), day: index + 1 })),
  );

  const savePlan = (): void =>
    createPlan.mutate(
      { planId, name: suggestPlanName(city), city, startDate: null, days: dayCount, places },
      { onSuccess: () => navigation.replace('PlanDetail', { planId }) },
    );

  const fields = (
    <>
      <SelectField
        label="City"
        value={city.name}
        icon="location-outline"
        onPress={() => setIsPickingCity(true)}
      />
      <Stepper
        label="Days"
        value={dayCount}
        min={1}
        max={PLAN_MAX_DAYS}
        formatValue={(count) => formatQuantity(count, 'day')}
        onChange={setDayCount}
      />
      <InterestChips value={interests} onChange={setInterests} />
    </>
  );

  return (
    <FormScreen
      header={<ScreenHeader title="Build itinerary" />}
      footer={
        <Button
          label="Save as a plan"
          icon="bookmark-outline"
          isDisabled={places.length === 0}
          isLoading={createPlan.isPending}
          onPress={savePlan}
        />
      }
    >
      {isShortScreen ? (
        <Accordion
          title={`${city.name} · ${formatQuantity(dayCount, 'day')}`}
          preview={interests.length > 0 ? 'City, days and interests' : 'Choose an interest'}
          icon="options"
          isInitiallyExpanded={interests.length === 0}
        >
          {fields}
        </Accordion>
      ) : (
        <>
          {fields}
          <Divider />
        </>
      )}
      {interests.length > 0 && (
        <QueryState
          query={proposal}
          skeleton={<ItineraryPreviewSkeleton />}
          isEmpty={() => places.length === 0}
          empty={
            <EmptyState
              icon="map-outline"
              title="No stops to suggest"
              message={`Neither travelers nor the guide have places for these interests in ${city.name} yet.`}
              action={{
                label: 'Start an empty plan',
                onPress: () => navigation.replace('PlanForm', { city }),
              }}
            />
          }
        >
          {(data) => <ItineraryPreview proposal={data} cityName={city.name} />}
        </QueryState>
      )}
      <CityPickerSheet
        isOpen={isPickingCity}
        suggestions={suggestions}
        onSelect={selectCity}
        onClose={() => setIsPickingCity(false)}
      />
    </FormScreen>
  );
}
