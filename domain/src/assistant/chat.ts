import { z } from 'zod';

import { createTextSchema, documentIdSchema, type CallableContract } from '../common';
import type { CitySummary } from '../geo';
import type { Sight } from '../guides';

export const ASSISTANT_DAILY_LIMIT = 30;
export const ASSISTANT_MAX_CITATIONS = 3;
const QUESTION_MAX_LENGTH = 500;
export const DAILY_LIMIT_TEXT = 'Daily limit reached';

export type AssistantTopic =
  | 'culture'
  | 'currency'
  | 'transport'
  | 'phrases'
  | 'entry'
  | 'emergency'
  | 'electricity'
  | 'timeZone'
  | 'recommendation'
  | 'itinerary'
  | 'unsupported';

interface ChatMessageFields {
  id: string;
  userId: string;
  /** The id that the client gave the question; a question and its reply share it. */
  messageId: string;
  /** The city that was selected when the question was sent. */
  cityId: string;
  text: string;
  insightIds: string[];
  createdAt: number;
}

export interface ChatQuestion extends ChatMessageFields {
  role: 'user';
}

export interface ChatReply extends ChatMessageFields {
  role: 'assistant';
  topic: AssistantTopic;
  /** The city that the reply is about, which the question may have named. */
  city: CitySummary;
  /** Parts of `text` to show in bold. Markup inside `text` would let an insight's words style it. */
  highlights: string[];
  sights: Sight[];
  /** True when `text` has facts from the guide of `city`. */
  citesGuide: boolean;
  /** Questions that can be answered, offered when this one could not. */
  suggestions: string[];
  /** Set for the topic `itinerary`. */
  itineraryDayCount: number | null;
}

/** `chatMessages/{id}` */
export type ChatMessage = ChatQuestion | ChatReply;

export const questionTextSchema = createTextSchema({
  min: 1,
  max: QUESTION_MAX_LENGTH,
  minMessage: 'Type a question first.',
});

/** Above the daily limit it throws `resource-exhausted` with `details.resetsAt` in epoch ms. */
export const askAssistantContract = {
  name: 'askAssistant',
  request: z.object({
    messageId: documentIdSchema,
    cityId: documentIdSchema,
    text: questionTextSchema,
  }),
  response: z.custom<{ replyId: string }>(),
  rateLimit: { maxCalls: 120, windowSeconds: 60 },
} satisfies CallableContract;

export const SUGGESTED_QUESTIONS = [
  'What should I see?',
  'Should I tip?',
  'How do I get in from the airport?',
  'Where can I eat well?',
  'Which plug do I need?',
  'Do I need a visa?',
  "What's the emergency number?",
];
