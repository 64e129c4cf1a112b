import {
  addCalendarDays,
  getPlaceKey,
  toCalendarDate,
  toCitySummary,
  toInsightPlace,
  type Insight,
} from '@wayleaf/domain';

import { firestore, toEntity } from '../../functions/src/common/firestore';
import { resolveCity } from './cities';
import { PLANS, type SeedPlan } from './content/plans';

interface SeedStop {
  insightNumber: number;
  day: number | null;
  order: number;
}

function listStops({ insightNumbersByDay, unscheduledInsightNumbers = [] }: SeedPlan): SeedStop[] {
  const toStops = (insightNumbers: number[], day: number | null): SeedStop[] =>
    insightNumbers.map((insightNumber, order) => ({ insightNumber, day, order }));
  return [
    ...insightNumbersByDay.flatMap((insightNumbers, index) => toStops(insightNumbers, index + 1)),
    ...toStops(unscheduledInsightNumbers, null),
  ];
}

async function seedPlan(plan: SeedPlan, now: Date): Promise<void> {
  const { id: planId, ownerId, name, startsInDays, shareToken = null, viewerIds = [] } = plan;
  const city = toCitySummary(await resolveCity(plan));
  const stops = listStops(plan);
  const insights = await firestore.getAll(
    ...stops.map(({ insightNumber }) => firestore.doc(`insights/insight-${insightNumber}`)),
  );

  const batch = firestore.batch();
  for (const [index, { insightNumber, day, order }] of stops.entries()) {
    const place = toInsightPlace(toEntity<Insight>(insights[index]));
    const note = plan.noteByInsightNumber?.[insightNumber] ?? null;
    const item = { ...place, placeKey: getPlaceKey(place), ownerId, planId, day, order, note };
    batch.set(firestore.doc(`plans/${planId}/items/stop-${insightNumber}`), item);
  }
  for (const viewerId of viewerIds) {
    const record = { viewerId, ownerId, shareToken, openedAt: now };
    batch.set(firestore.doc(`planViewers/${shareToken}_${viewerId}`), record);
  }
  const fields = {
    ownerId,
    name,
    cityId: city.id,
    city,
    startDate: startsInDays ? addCalendarDays(toCalendarDate(now), startsInDays) : null,
    days: plan.insightNumbersByDay.length,
    visibility: shareToken ? 'shared' : 'private',
    shareToken,
    createdAt: now,
    updatedAt: now,
    placesUpdatedAt: now,
  };
  await batch.set(firestore.doc(`plans/${planId}`), fields, { merge: true }).commit();
}

/** The trigger on each plan counts its items and the insights' saves. */
export async function seedPlans(now: Date): Promise<void> {
  for (const plan of PLANS) await seedPlan(plan, now);
}
