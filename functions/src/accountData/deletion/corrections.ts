import { isActiveUser, MAX_IN_FILTER_VALUES, type ReportTarget, type User } from '@wayleaf/domain';
import { FieldValue, type DocumentSnapshot } from 'firebase-admin/firestore';

import { firestore, toEntity } from '../../common/firestore';
import { writeInPages } from '../../common/pagedWrites';
import { iteratePages } from '../../common/queryPages';
import {
  getTargetReference,
  queryOpenReports,
  toInsightVisibility,
} from '../../moderation/targets';
import { updateSaves } from '../../plans/saves';
import { OWN_RECORDS } from '../userRecords';
import { deleteDocuments } from './deleteDocuments';

// The steps that also change other users' documents. Each makes its correction no later than it
// deletes the record that led to it, so an interrupted run finds the remaining work again.

const REDACTED_REPLY_TEXT = 'This answer quoted a traveler who has since left Wayleaf.';

function redactAssistantReplies(insightIds: string[]): Promise<void> {
  const replies = firestore
    .collection('chatMessages')
    .where('insightIds', 'array-contains-any', insightIds);
  return writeInPages(replies, async (transaction, page) => {
    for (const reply of page) {
      transaction.update(reply.ref, {
        text: REDACTED_REPLY_TEXT,
        highlights: [],
        insightIds: FieldValue.arrayRemove(...insightIds),
      });
    }
  });
}

/** Triggers then unlink the insights from other users' plans and remove their saves. */
export async function deleteInsights(uid: string): Promise<void> {
  for await (const page of iteratePages(OWN_RECORDS.insights(uid).select(), MAX_IN_FILTER_VALUES)) {
    await redactAssistantReplies(page.map(({ id }) => id));
    await deleteDocuments(page);
  }
}

/** `updateSaves` removes a deleted user's records and recounts each insight. */
export async function deleteSaves(uid: string): Promise<void> {
  for await (const page of iteratePages(OWN_RECORDS.savedInsights(uid))) {
    await updateSaves(
      uid,
      page.map((save) => save.get('insightId')),
    );
  }
}

/** An insight that loses its last open report leaves the queue, so nobody else would restore it. */
function withdrawReport(report: DocumentSnapshot): Promise<void> {
  const target = toEntity<ReportTarget>(report);
  return firestore.runTransaction(async (transaction) => {
    const [content, owner] = await transaction.getAll(
      getTargetReference(target),
      firestore.doc(`users/${report.get('targetOwnerId')}`),
    );
    const openReports = await transaction.get(queryOpenReports(target).limit(2));
    transaction.delete(report.ref);
    if (content.get('hiddenBy') !== 'reports') return;
    if (openReports.docs.some(({ id }) => id !== report.id)) return;
    const isOwnerActive = owner.exists && isActiveUser(toEntity<User>(owner));
    transaction.update(content.ref, toInsightVisibility(isOwnerActive ? null : 'suspension'));
  });
}

export async function withdrawReports(uid: string): Promise<void> {
  for await (const page of iteratePages(OWN_RECORDS.reports(uid))) {
    for (const report of page) await withdrawReport(report);
  }
}

/** A moderator's decisions stay in force. */
export function anonymizeRestrictions(uid: string): Promise<void> {
  const restrictions = firestore.collection('restrictions').where('moderatorId', '==', uid);
  return writeInPages(restrictions, async (transaction, page) => {
    for (const { ref } of page) transaction.update(ref, { moderatorId: null });
  });
}
