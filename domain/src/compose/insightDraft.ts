import { z } from 'zod';

import { DAY_MS, type Category } from '../common';
import type { CitySummary } from '../geo';
import type { Insight, InsightMedia } from '../insights';
import { UNREFERENCED_MEDIA_RETENTION_MS, type MediaFile } from '../media';
import { isAllowedText, SLUR_MESSAGE } from '../moderation';
import type { PlanPlace } from '../plans';
import { INSIGHT_MEDIA_MAX_COUNT, insightContentSchema } from './insightContent';
import { namedPlaceSchema, type NamedPlace } from './pickedPlace';

const { category, title, body, rating, showsVisit } = insightContentSchema.shape;

export const insightFormSchema = z.object({
  place: z.custom<NamedPlace | null>().pipe(namedPlaceSchema),
  category: z.custom<Category | null>().pipe(category),
  title: title.refine(isAllowedText, SLUR_MESSAGE),
  body: body.refine(isAllowedText, SLUR_MESSAGE),
  rating: rating.removeDefault(),
  showsVisit: showsVisit.removeDefault(),
});
export type InsightFormValues = z.input<typeof insightFormSchema>;
export type ValidInsightForm = z.output<typeof insightFormSchema>;

/** A private `mediaId` is a trip photo, which is copied to a public id when the draft is posted. */
export interface DraftMedia extends InsightMedia {
  /** The kept copy of a file that the user picked for this draft. */
  file?: MediaFile;
  isUploaded: boolean;
  /** When `file` was stored, in epoch milliseconds. */
  uploadedAt?: number;
}

/** A day less than the sweep's retention, which leaves time to post. */
const UPLOAD_VALIDITY_MS = UNREFERENCED_MEDIA_RETENTION_MS - DAY_MS;

/** No document refers to a draft's uploads, so the sweep may have deleted an old one. */
export function isUploadCurrent({ isUploaded, uploadedAt = 0 }: DraftMedia, now: number): boolean {
  return isUploaded && now - uploadedAt < UPLOAD_VALIDITY_MS;
}

export interface InsightDraft {
  /** Generated once, so that a repeated request edits the insight instead of adding another. */
  insightId: string;
  values: InsightFormValues;
  media: DraftMedia[];
}

export interface DraftPrefill {
  city?: CitySummary;
  /** Applies only together with `city`. */
  place?: PlanPlace;
  photoMediaIds?: string[];
}

export function createInsightDraft(
  insightId: string,
  { city, place, photoMediaIds = [] }: DraftPrefill,
): InsightDraft {
  return {
    insightId,
    values: {
      place:
        city && place ? { placeName: place.placeName, lat: place.lat, lng: place.lng, city } : null,
      category: place?.category ?? null,
      title: '',
      body: '',
      rating: null,
      showsVisit: false,
    },
    media: photoMediaIds
      .slice(0, INSIGHT_MEDIA_MAX_COUNT)
      .map((mediaId) => ({ mediaId, type: 'photo', isUploaded: true })),
  };
}

export function toInsightDraft(insight: Insight): InsightDraft {
  const { placeName, lat, lng, city } = insight;
  return {
    insightId: insight.id,
    values: {
      place: { placeName, lat, lng, city },
      category: insight.category,
      title: insight.title,
      body: insight.body,
      rating: insight.rating,
      showsVisit: insight.visitedMonth !== null,
    },
    media: insight.media.map((item) => ({ ...item, isUploaded: true })),
  };
}

function serializeContent({ values: { place, ...values }, media }: InsightDraft): string {
  return JSON.stringify([
    [place?.placeName, place?.lat, place?.lng, place?.city.id],
    [values.category, values.title.trim(), values.body.trim(), values.rating, values.showsVisit],
    media.map(({ mediaId }) => mediaId),
  ]);
}

export function hasDraftChanges(draft: InsightDraft, baseline: InsightDraft): boolean {
  return serializeContent(draft) !== serializeContent(baseline);
}
