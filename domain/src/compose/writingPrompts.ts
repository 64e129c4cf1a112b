import type { Category } from '../common';

export interface WritingPrompt {
  question: string;
  /** The start of a sentence that answers `question`. */
  opening: string;
}

const QUIET_TIME = { question: 'When is it least busy?', opening: "It's quietest" };
const COST = { question: 'What did it cost?', opening: 'Expect to pay' };
const DIRECTIONS = { question: 'How do you get there?', opening: 'To get there,' };
const ORDER = { question: 'What would you order again?', opening: "I'd go back for" };
const HIGHLIGHT = { question: 'What made it special?', opening: 'The best part was' };
const BOOKING = { question: 'Do you need to book?', opening: 'As for booking,' };

const PROMPTS_BY_CATEGORY: Record<Category, WritingPrompt[]> = {
  food: [ORDER, QUIET_TIME, COST, BOOKING],
  cafes: [ORDER, { question: 'Where is the best seat?', opening: 'Try to sit' }, QUIET_TIME],
  nightlife: [
    { question: 'When does it get going?', opening: 'It gets going' },
    { question: 'What is the music like?', opening: 'The music is' },
    COST,
  ],
  hiddenGems: [
    { question: 'How did you find it?', opening: 'I found it' },
    { question: 'What is easy to miss?', opening: 'Look out for' },
    DIRECTIONS,
  ],
  outdoors: [
    { question: 'What should people bring?', opening: 'Bring' },
    { question: 'How long does it take?', opening: 'Allow about' },
    DIRECTIONS,
  ],
  art: [{ question: 'Which piece stayed with you?', opening: "Don't miss" }, QUIET_TIME, BOOKING],
  localEvents: [{ question: 'When does it happen?', opening: 'It takes place' }, BOOKING, COST],
  other: [
    HIGHLIGHT,
    { question: 'What do you wish you had known?', opening: "I wish I'd known" },
    COST,
  ],
};

export function listWritingPrompts(category: Category | null): WritingPrompt[] {
  return PROMPTS_BY_CATEGORY[category ?? 'other'];
}

/** Starts a new paragraph of `body` with the prompt's opening, unless `body` ends with it. */
export function appendPromptOpening(body: string, { opening }: WritingPrompt): string {
  const text = body.trimEnd();
  if (text.endsWith(opening)) return body;
  return text ? `${text}\n\n${opening} ` : `${opening} `;
}
