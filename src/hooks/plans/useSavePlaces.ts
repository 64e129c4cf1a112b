import {
  addPlanItems,
  getPlaceKey,
  movePlanItem,
  type Plan,
  type PlanDetails,
  type PlanItem,
  type PlanPlace,
} from '@wayleaf/domain';

import { showToast } from '@/components/ui';
import { useDocumentId } from '@/hooks/common/useDocumentId';

import { useCreatePlan } from './useCreatePlan';
import { useEditPlanItems } from './useEditPlanItems';

interface PlaceSaver {
  isSaving: boolean;
  saveToPlan: (plan: Plan, day: number | null) => void;
  saveToNewPlan: (details: PlanDetails, day: number | null) => void;
  removeFromPlan: (plan: Plan) => void;
}

/** The writes of the save sheet. `onDone` runs after one succeeds. */
export function useSavePlaces(places: readonly PlanPlace[], onDone: () => void): PlaceSaver {
  const documentId = useDocumentId();
  const createPlan = useCreatePlan();
  const editPlan = useEditPlanItems();
  const placeKeys = places.map(getPlaceKey);

  /** A place that the plan already holds is not added twice: it moves to the chosen day. */
  function savePlaces(items: readonly PlanItem[], planId: string, day: number | null): PlanItem[] {
    let result = [...items];
    for (const [index, place] of places.entries()) {
      const savedItem = result.find((item) => getPlaceKey(item) === placeKeys[index]);
      if (!savedItem) {
        result = addPlanItems(result, [{ ...place, id: `${documentId}-${index}`, planId, day }]);
      } else if (day !== null && savedItem.day !== day) {
        result = movePlanItem(result, savedItem.id, day);
      }
    }
    return result;
  }

  return {
    isSaving: createPlan.isPending || editPlan.isPending,
    saveToPlan: ({ id: planId, name }, day) =>
      editPlan.mutate(
        {
          planId,
          editItems: (items) => savePlaces(items, planId, day),
          successText: `Saved to ${name}`,
        },
        { onSuccess: onDone },
      ),
    saveToNewPlan: (details, day) =>
      createPlan.mutate(
        { ...details, planId: documentId, places: places.map((place) => ({ ...place, day })) },
        {
          onSuccess() {
            showToast(`Saved to ${details.name}`);
            onDone();
          },
        },
      ),
    removeFromPlan: ({ id: planId, name }) =>
      editPlan.mutate(
        {
          planId,
          editItems: (items) => items.filter((item) => !placeKeys.includes(getPlaceKey(item))),
          successText: `Removed from ${name}`,
        },
        { onSuccess: onDone },
      ),
  };
}
