import { askAssistantContract, type ChatReply } from '@wayleaf/domain';
import type { DocumentReference, WriteBatch } from 'firebase-admin/firestore';

import { defineCallable } from '../common/defineCallable';
import { firestore, toEntity } from '../common/firestore';
import { fetchCity } from '../geo/fetchCity';
import { takeUnblockedInsights } from '../search/blockedAuthors';
import { createInsightIndex } from '../search/insightIndex';
import type { Question } from './questions/interpretQuestion';
import { assertQuotaRemains, commitWithinQuota, fetchQuota, type Quota } from './quota';

type StoredReply = ChatReply & { question: Question };

const FOLLOW_UP_WINDOW_MS = 6 * 60 * 60 * 1000;

const chatMessages = firestore.collection('chatMessages');

/** The latest reply, if it is recent and the user has not selected another city since. */
async function fetchPreviousReply(userId: string, cityId: string): Promise<StoredReply | null> {
  const query = chatMessages.where('userId', '==', userId).orderBy('createdAt', 'desc').limit(1);
  const [reply] = (await query.get()).docs.map((document) => toEntity<StoredReply>(document));
  const isCurrent = reply?.cityId === cityId && Date.now() - reply.createdAt < FOLLOW_UP_WINDOW_MS;
  return isCurrent && reply.question ? reply : null;
}

/** Null once `reply` exists. It is read last, because it may be what took the last slot. */
async function fetchQuotaIfUnanswered(
  userId: string,
  reply: DocumentReference,
): Promise<Quota | null> {
  const quota = await fetchQuota(userId, Date.now());
  if ((await reply.get()).exists) return null;
  assertQuotaRemains(quota);
  return quota;
}

export const askAssistant = defineCallable(
  askAssistantContract,
  async ({ messageId, cityId, text }, user) => {
    const questionReference = chatMessages.doc(`${user.id}_question_${messageId}`);
    const replyReference = chatMessages.doc(`${user.id}_reply_${messageId}`);
    let quota = await fetchQuotaIfUnanswered(user.id, replyReference);
    if (!quota) return { replyId: replyReference.id };

    const [{ answerQuestion }, selectedCity, previousReply] = await Promise.all([
      import('./answerQuestion'),
      fetchCity(cityId),
      fetchPreviousReply(user.id, cityId),
    ]);
    const reply = await answerQuestion(text, {
      selectedCity,
      previousReply,
      homeCountryCode: user.homeCountry,
      now: new Date(),
      createIndex: createInsightIndex,
      takeVisible: (insights, limit) => takeUnblockedInsights(user.id, insights, limit),
    });

    const now = Date.now();
    const shared = { userId: user.id, messageId, cityId };
    const addMessages = (batch: WriteBatch): WriteBatch =>
      batch
        .set(questionReference, {
          ...shared,
          role: 'user',
          text,
          insightIds: [],
          createdAt: new Date(now),
        })
        // One millisecond later, so that ordering by time puts the reply after its question.
        .create(replyReference, {
          ...shared,
          ...reply,
          role: 'assistant',
          createdAt: new Date(now + 1),
        });
    // A conflict means that another request took a slot, so the daily limit bounds this loop.
    while (quota && !(await commitWithinQuota(quota, addMessages(firestore.batch())))) {
      quota = await fetchQuotaIfUnanswered(user.id, replyReference);
    }
    return { replyId: replyReference.id };
  },
  { memory: '512MiB' },
);
