import {
  splitViewport,
  type BoundingBox,
  type Category,
  type Insight,
  type ViewportSection,
} from '@wayleaf/domain';
import { limit, orderBy, where } from 'firebase/firestore';

import type { Backend } from '@/services/common/backend';
import { fetchDocuments } from '@/services/common/documents';
import { queryPublishedInsights } from '@/services/insights/insights';

export const VIEWPORT_MAX_INSIGHT_COUNT = 60;

/**
 * The tiles confine the index scan to the viewport's surroundings. The range filters then drop
 * the insights outside the viewport before the limit applies, so that they cannot fill it.
 */
function fetchSectionInsights(
  backend: Backend,
  { bbox: [west, south, east, north], levelKey, tileIds }: ViewportSection,
  category: Category | null,
): Promise<Insight[]> {
  return fetchDocuments(
    queryPublishedInsights(
      backend,
      ...(category ? [where('category', '==', category)] : []),
      where(`mapTileIds.${levelKey}`, 'in', tileIds),
      where('lat', '>=', south),
      where('lat', '<=', north),
      where('lng', '>=', west),
      where('lng', '<=', east),
      orderBy('rankScore', 'desc'),
      limit(VIEWPORT_MAX_INSIGHT_COUNT),
    ),
  );
}

/** The best published insights inside `bbox`, best first. */
export async function fetchViewportInsights(
  backend: Backend,
  bbox: BoundingBox,
  category: Category | null,
): Promise<Insight[]> {
  const insightsBySection = await Promise.all(
    splitViewport(bbox).map((section) => fetchSectionInsights(backend, section, category)),
  );
  return insightsBySection
    .flat()
    .sort((first, second) => second.rankScore - first.rankScore)
    .slice(0, VIEWPORT_MAX_INSIGHT_COUNT);
}
