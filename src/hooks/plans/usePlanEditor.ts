import {
  addPlanItems,
  arrangePlanDays,
  assignDayRoute,
  findShortestRoute,
  fitItemsToDays,
  formatDistance,
  formatPlanDay,
  formatQuantity,
  getRouteLengthKm,
  ITINERARY_MAX_STOPS_PER_DAY,
  listDayItems,
  movePlanItem,
  removePlanItem,
  swapPlanDays,
  type PlanItem,
  type PlanPlace,
  type PlanSummary,
} from '@wayleaf/domain';

import { showToast } from '@/components/ui';
import { useDistanceUnit } from '@/hooks/accounts/useDistanceUnit';
import { useDependencies } from '@/hooks/common/useDependencies';
import { createDocumentId } from '@/services/common/documents';

import type { ItemEdit } from './applyItemEdit';
import { useEditPlanItems } from './useEditPlanItems';

/** A smaller saving would be displayed as "0 m". */
const MIN_SAVING_KM = 0.01;

export interface PlanEditor {
  addPlace: (place: PlanPlace, day: number | null) => void;
  removeItem: (item: PlanItem) => void;
  reorderItem: (item: PlanItem, index: number) => void;
  moveItemToDay: (item: PlanItem, day: number | null) => void;
  swapDays: (firstDay: number, secondDay: number) => void;
  arrangeDays: () => void;
  shortenRoute: (day: number) => void;
}

export function usePlanEditor(plan: PlanSummary, shownItems: readonly PlanItem[]): PlanEditor {
  const { backend } = useDependencies();
  const { distanceUnit } = useDistanceUnit();
  const { mutate } = useEditPlanItems();
  const { id: planId, days } = plan;

  function submitEdit(editItems: ItemEdit, successText?: string): void {
    mutate({ planId, successText, editItems: (items) => editItems(fitItemsToDays(items, days)) });
  }

  return {
    addPlace(place, day) {
      const newItem = { ...place, id: createDocumentId(backend), planId, day };
      submitEdit((items) => addPlanItems(items, [newItem]), `Added ${place.placeName}`);
    },
    removeItem({ id, placeName }) {
      submitEdit((items) => removePlanItem(items, id), `Removed ${placeName}`);
    },
    reorderItem({ id, day }, index) {
      submitEdit((items) => movePlanItem(items, id, day, index));
    },
    moveItemToDay({ id }, day) {
      submitEdit((items) => movePlanItem(items, id, day), `Moved to ${formatPlanDay(day)}`);
    },
    swapDays(firstDay, secondDay) {
      const successText = `Swapped days ${firstDay} and ${secondDay}`;
      submitEdit((items) => swapPlanDays(items, firstDay, secondDay), successText);
    },
    arrangeDays() {
      const excessCount = shownItems.length - days * ITINERARY_MAX_STOPS_PER_DAY;
      const successText =
        excessCount > 0
          ? `Days arranged, with ${formatQuantity(excessCount, 'place')} left under No day`
          : 'Days arranged';
      submitEdit((items) => arrangePlanDays(items, days), successText);
    },
    shortenRoute(day) {
      const stops = listDayItems(shownItems, day);
      const route = findShortestRoute(stops);
      const savingKm = getRouteLengthKm(stops) - getRouteLengthKm(route);
      if (savingKm < MIN_SAVING_KM) return showToast('No shorter route from your first stop');
      const successText = `Route shortened by ${formatDistance(savingKm, distanceUnit)}`;
      submitEdit((items) => assignDayRoute(items, day, route), successText);
    },
  };
}
