import { groupBy, listUnique } from '@wayleaf/domain';
import { z } from 'zod';

import { readContentDirectory } from '../guides/contentFiles';
import { splitWords, stemWord } from './words';

const phraseListSchema = z.string().transform((list) => list.split(',').map(splitWords));

const conceptSchema = z
  .object({
    /** Comma-separated phrases that signal the concept in an insight or a question. */
    terms: phraseListSchema,
    /** Comma-separated phrases that signal it in a question only, such as "hungry". */
    needs: phraseListSchema.optional(),
    broader: z.array(z.string()).default([]),
    /** Concepts that may also answer a question about this one. */
    related: z.array(z.string()).default([]),
    /** The concept that a negated term signals: "no meat" is `vegetarian`. */
    opposite: z.string().optional(),
  })
  .strict();

export interface Concept extends z.output<typeof conceptSchema> {
  id: string;
  /** A preference narrows a request, and carries over to a follow-up question. */
  isPreference: boolean;
}

export interface VocabularyPhrase {
  words: string[];
  concept: Concept;
  isNeed: boolean;
}

interface Vocabulary {
  conceptById: Map<string, Concept>;
  /** Keyed by the phrase's stems, joined with spaces. */
  phrasesByStems: Map<string, VocabularyPhrase[]>;
  words: Set<string>;
  maxPhraseLength: number;
}

let vocabulary: Vocabulary | undefined;

function readVocabulary(): Vocabulary {
  const files = readContentDirectory('vocabulary', z.record(conceptSchema));
  const concepts = [...files].flatMap(([fileName, entries]) =>
    Object.entries(entries).map(([id, fields]) => ({
      ...fields,
      id,
      isPreference: fileName === 'preferences',
    })),
  );
  const phrases = concepts.flatMap((concept) => [
    ...concept.terms.map((words) => ({ words, concept, isNeed: false })),
    ...(concept.needs ?? []).map((words) => ({ words, concept, isNeed: true })),
  ]);
  return {
    conceptById: new Map(concepts.map((concept) => [concept.id, concept])),
    phrasesByStems: groupBy(phrases, ({ words }) => words.map(stemWord).join(' ')),
    words: new Set(phrases.flatMap(({ words }) => words)),
    maxPhraseLength: Math.max(...phrases.map(({ words }) => words.length)),
  };
}

/** Reads the vocabulary on the first call, so that importing this module is cheap. */
export function getVocabulary(): Vocabulary {
  return (vocabulary ??= readVocabulary());
}

export function getConcept(conceptId: string): Concept {
  const concept = getVocabulary().conceptById.get(conceptId);
  if (!concept) throw new Error(`The vocabulary has no conceptId=${conceptId}.`);
  return concept;
}

export function listAncestorIds(conceptId: string): string[] {
  const { broader } = getConcept(conceptId);
  return listUnique([...broader, ...broader.flatMap(listAncestorIds)]);
}
