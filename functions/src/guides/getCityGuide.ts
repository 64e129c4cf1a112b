import { createHash } from 'node:crypto';

import { getCityGuideContract } from '@wayleaf/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { defineCallable } from '../common/defineCallable';
import { firestore } from '../common/firestore';
import { fetchCity } from '../geo/fetchCity';
import type { ComposedCityGuide } from './composeGuide';

/** Writes `cityGuides/{cityId}` unless it already holds `guide`, and returns its `updatedAt`. */
async function storeCityGuide(guide: ComposedCityGuide): Promise<Timestamp> {
  const contentHash = createHash('sha256').update(JSON.stringify(guide)).digest('hex');
  const reference = firestore.doc(`cityGuides/${guide.cityId}`);
  const stored = await reference.get();
  if (stored.get('contentHash') === contentHash) return stored.get('updatedAt');

  const updatedAt = Timestamp.fromMillis(Date.now());
  await reference.set({ ...guide, contentHash, updatedAt });
  return updatedAt;
}

export const getCityGuide = defineCallable(getCityGuideContract, async ({ cityId }) => {
  const { composeCityGuide } = await import('./composeGuide');
  const guide = await composeCityGuide(await fetchCity(cityId));
  const updatedAt = await storeCityGuide(guide);
  return { ...guide, updatedAt: updatedAt.toMillis() };
});
