import { getCountryName, type ChatReply, type Insight } from '@wayleaf/domain';

import type { ComposedCityGuide } from '../../guides/composeGuide';
import type { InsightIndex } from '../../search/insightIndex';
import type { Question } from '../questions/interpretQuestion';

export type Answer = Pick<ChatReply, 'text'> &
  Partial<
    Pick<
      ChatReply,
      'highlights' | 'insightIds' | 'sights' | 'citesGuide' | 'suggestions' | 'itineraryDayCount'
    >
  >;

/** The first `limit` of `insights` that the user may see. */
export type TakeVisible = <Item extends Pick<Insight, 'authorId'>>(
  insights: Item[],
  limit: number,
) => Promise<Item[]>;

/** Everything that an answer may draw on. */
export interface AnswerSources {
  question: Question;
  guide: ComposedCityGuide;
  index: InsightIndex;
  takeVisible: TakeVisible;
  homeCountryCode: string;
  now: Date;
}

const sentenceSegmenter = new Intl.Segmenter('en', { granularity: 'sentence' });
const conjunctionList = new Intl.ListFormat('en-GB', { type: 'conjunction' });

export function splitSentences(text: string): string[] {
  return [...sentenceSegmenter.segment(text)].map(({ segment }) => segment.trim()).filter(Boolean);
}

export function joinNames(names: string[]): string {
  return conjunctionList.format(names);
}

export function joinSentences(sentences: (string | null | undefined | false)[]): string {
  return sentences.filter(Boolean).join(' ');
}

/** The country's name as it reads inside a sentence: "Japan", "the Netherlands". */
export function formatCountry(countryCode: string): string {
  const name = getCountryName(countryCode);
  const hasArticle =
    /^(United|Netherlands|Philippines|Bahamas|Maldives|Gambia)|(Republic|Islands)$/.test(name);
  return hasArticle ? `the ${name}` : name;
}
