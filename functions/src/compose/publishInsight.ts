import {
  isActiveUser,
  NEW_INSIGHT_RATE_LIMIT,
  publishInsightContract,
  type CitySummary,
  type Insight,
  type ParsedRequest,
  type User,
} from '@wayleaf/domain';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { MEDIA_SECRETS } from '../common/config';
import { defineCallable } from '../common/defineCallable';
import { createCallableError } from '../common/errors';
import { firestore, toEntity } from '../common/firestore';
import { enforceRateLimit } from '../common/rateLimit';
import { fetchCity } from '../geo/fetchCity';
import { assertAllowedText } from '../moderation/wordFilter';
import { writeSearchEntry } from '../search/searchEntries';
import { assertAuthor } from './assertAuthor';
import { buildInsightDocument } from './insightDocument';
import { assertOwnUploadedMedia, assertUnusedMedia, deleteReleasedMedia } from './insightMedia';
import { findVisit, NO_VISIT } from './visits';

function assertEditable(insight: DocumentSnapshot, uid: string): void {
  assertAuthor(insight, uid);
  if (insight.get('status') !== 'deleted') return;
  throw createCallableError('failed-precondition', `insightId=${insight.id} has status=deleted.`, {
    userMessage: "This insight was deleted, so it can't be edited.",
  });
}

/** Creates or edits the insight. Returns the ids of the media that an edit removed. */
async function writeInsight(
  transaction: Transaction,
  { insightId, cityId, showsVisit, ...content }: ParsedRequest<typeof publishInsightContract>,
  uid: string,
  city: CitySummary,
): Promise<string[]> {
  const reference = firestore.doc(`insights/${insightId}`);
  const [stored, user] = await transaction.getAll(reference, firestore.doc(`users/${uid}`));
  if (stored.exists) assertEditable(stored, uid);
  // Read again here, so that a concurrent rename, suspension or deletion is not missed.
  const author = toEntity<User>(user);
  if (!user.exists || !isActiveUser(author)) {
    throw createCallableError('permission-denied', `User ${uid} is no longer active.`);
  }

  const storedMediaIds: string[] = stored.get('mediaIds') ?? [];
  const mediaIds = content.media.map(({ mediaId }) => mediaId);
  const addedMediaIds = mediaIds.filter((mediaId) => !storedMediaIds.includes(mediaId));
  await assertUnusedMedia(transaction, addedMediaIds, author);

  const visit = showsVisit ? await findVisit(transaction, uid, cityId) : NO_VISIT;
  if (showsVisit && !visit.visitedMonth) {
    throw createCallableError('failed-precondition', `No public trip covers cityId=${cityId}.`, {
      userMessage: `To show when you were here, you need a public trip to ${city.name}.`,
      field: 'showsVisit',
    });
  }

  const {
    status = 'published',
    saveCount = 0,
    createdAt = Date.now(),
  } = toEntity<Partial<Insight>>(stored);
  const source = { ...content, ...visit, author, city, status, saveCount, createdAt };
  const document = buildInsightDocument(source);
  // Fields that moderation added are kept, and a map is replaced whole instead of being merged.
  transaction.set(reference, document, { mergeFields: Object.keys(document) });
  writeSearchEntry(transaction, insightId, document);
  return storedMediaIds.filter((mediaId) => !mediaIds.includes(mediaId));
}

export const publishInsight = defineCallable(
  publishInsightContract,
  async (request, user) => {
    const { insightId, cityId, title, body, placeName, media } = request;
    assertAllowedText(title, body, placeName);
    const [city, stored] = await Promise.all([
      fetchCity(cityId),
      firestore.doc(`insights/${insightId}`).get(),
      ...media.map(({ mediaId }) => assertOwnUploadedMedia(mediaId, user.id)),
    ]);
    if (!stored.exists) await enforceRateLimit(user.id, 'createInsight', NEW_INSIGHT_RATE_LIMIT);
    const removedMediaIds = await firestore.runTransaction((transaction) =>
      writeInsight(transaction, request, user.id, city),
    );
    await deleteReleasedMedia(removedMediaIds);
    return { insightId };
  },
  { secrets: MEDIA_SECRETS },
);
