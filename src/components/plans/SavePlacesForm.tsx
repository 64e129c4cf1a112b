import {
  sortPlans,
  toCalendarDate,
  type CitySummary,
  type Plan,
  type PlanItem,
  type PlanPlace,
} from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/ui';
import { usePlanForm } from '@/hooks/plans/usePlanForm';
import { useSavePlaces } from '@/hooks/plans/useSavePlaces';

import { DayPicker } from './DayPicker';
import { OtherCityPlans } from './OtherCityPlans';
import { PlanLengthField, PlanNameField } from './PlanFields';
import { NewPlanOption, PlanOption } from './PlanOption';

interface SavePlacesFormProps {
  places: readonly PlanPlace[];
  city: CitySummary;
  /** Most recently changed first. */
  cityPlans: readonly Plan[];
  /** The user's existing items for the one place that is being saved. */
  savedItems: readonly PlanItem[];
  onDone: () => void;
}

/** A plan is always preselected, so that a save takes two taps. */
export function SavePlacesForm({
  places,
  city,
  cityPlans,
  savedItems,
  onDone,
}: SavePlacesFormProps): ReactElement {
  const saver = useSavePlaces(places, onDone);
  const { control, handleSubmit } = usePlanForm({ city });
  const newPlanDays = useWatch({ control, name: 'days' });
  const [chosenPlan, setChosenPlan] = useState<Plan | 'new'>();
  const [chosenDay, setChosenDay] = useState<number | null>(null);

  const findSavedItem = (plan: Plan): PlanItem | undefined =>
    savedItems.find(({ planId }) => planId === plan.id);
  const sortedPlans = sortPlans(cityPlans, toCalendarDate(new Date()));
  const selection = chosenPlan ?? sortedPlans.find(findSavedItem) ?? cityPlans.at(0) ?? 'new';
  const selectedPlan = selection === 'new' ? null : selection;
  const savedItem = selectedPlan && findSavedItem(selectedPlan);
  const dayCount = selectedPlan?.days ?? newPlanDays;
  const requestedDay = chosenDay ?? savedItem?.day ?? null;
  const day = requestedDay !== null && requestedDay <= dayCount ? requestedDay : null;

  function renderPlan(plan: Plan): ReactElement {
    const cityName = plan.cityId === city.id ? undefined : plan.city.name;
    return (
      <PlanOption
        key={plan.id}
        plan={plan}
        remark={findSavedItem(plan) ? 'Saved' : cityName}
        isSelected={plan.id === selectedPlan?.id}
        onSelect={() => setChosenPlan(plan)}
      />
    );
  }

  function savePlaces(): void {
    if (selectedPlan) saver.saveToPlan(selectedPlan, day);
    else void handleSubmit((details) => saver.saveToNewPlan(details, day))();
  }

  return (
    <>
      {sortedPlans.map(renderPlan)}
      <NewPlanOption
        cityName={city.name}
        isSelected={!selectedPlan}
        onSelect={() => setChosenPlan('new')}
      />
      {!selectedPlan && <PlanNameField control={control} />}
      {!selectedPlan && <PlanLengthField control={control} />}
      <OtherCityPlans excludedPlans={cityPlans} renderPlan={renderPlan} />
      <DayPicker
        dayCount={dayCount}
        value={day}
        onChange={setChosenDay}
        noDayLabel={savedItem?.day ? null : 'Decide later'}
      />
      <Button label="Save" isLoading={saver.isSaving} onPress={savePlaces} />
      {selectedPlan && savedItem && (
        <Button
          variant="danger"
          label="Remove from this plan"
          isDisabled={saver.isSaving}
          onPress={() => saver.removeFromPlan(selectedPlan)}
        />
      )}
    </>
  );
}
