import { askAssistantContract, type CallableInput, type ChatMessage } from '@wayleaf/domain';
import { collection, doc, limit, query, where, writeBatch, type Query } from 'firebase/firestore';

import { waitForData } from '@/services/common/waitForData';

import type { Backend } from '../common/backend';
import { callFunction } from '../common/callFunction';
import {
  fetchDocuments,
  fetchPage,
  watchDocuments,
  type Page,
  type PageCursor,
} from '../common/documents';
import { sendRequest } from '../common/request';

export type QuestionRequest = CallableInput<typeof askAssistantContract>;

const PAGE_SIZE = 20;
const DELETION_BATCH_SIZE = 200;
const MESSAGES_PER_EXCHANGE = 2;

function buildUserQuery({ firestore }: Backend, userId: string): Query {
  return query(collection(firestore, 'chatMessages'), where('userId', '==', userId));
}

/** Newest first. */
export function fetchChatPage(
  backend: Backend,
  userId: string,
  cursor: PageCursor | null,
): Promise<Page<ChatMessage>> {
  return fetchPage(buildUserQuery(backend, userId), {
    orderField: 'createdAt',
    direction: 'desc',
    pageSize: PAGE_SIZE,
    cursor,
  });
}

function waitForExchange(
  backend: Backend,
  userId: string,
  messageId: string,
): Promise<ChatMessage[]> {
  const subscribe = watchDocuments<ChatMessage>(
    query(
      buildUserQuery(backend, userId),
      where('messageId', '==', messageId),
      limit(MESSAGES_PER_EXCHANGE),
    ),
  );
  return waitForData(subscribe, (messages) => messages.some(({ role }) => role === 'assistant'));
}

/** Resolves with the reply and then its question, once a listener has delivered them. */
export async function sendQuestion(
  backend: Backend,
  userId: string,
  request: QuestionRequest,
): Promise<ChatMessage[]> {
  await callFunction(backend, askAssistantContract, request);
  const messages = await waitForExchange(backend, userId, request.messageId);
  return messages.sort((first, second) => second.createdAt - first.createdAt);
}

export async function deleteChatHistory(backend: Backend, userId: string): Promise<void> {
  const pageQuery = query(buildUserQuery(backend, userId), limit(DELETION_BATCH_SIZE));
  let messages: ChatMessage[];
  do {
    messages = await fetchDocuments<ChatMessage>(pageQuery);
    const batch = writeBatch(backend.firestore);
    for (const { id } of messages) batch.delete(doc(backend.firestore, 'chatMessages', id));
    await sendRequest(() => batch.commit());
  } while (messages.length === DELETION_BATCH_SIZE);
}
