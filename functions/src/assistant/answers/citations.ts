import { ASSISTANT_MAX_CITATIONS, type Insight } from '@wayleaf/domain';

import type { SearchHit } from '../../search/ranking';
import { retrieveEntries } from '../../search/retrieval';
import type { SearchQuery } from '../../search/searchQuery';
import type { AnswerSources } from './answer';

/** Allows for blocked authors, and for a best match that leads none of its terms. */
const CANDIDATE_COUNT = 4 * ASSISTANT_MAX_CITATIONS;

/** Turns `hits` into at most three that the user may see and has not just been shown. */
export async function selectCitations<Item extends Pick<Insight, 'id' | 'authorId'>>(
  hits: SearchHit<Item>[],
  { question, takeVisible }: AnswerSources,
): Promise<SearchHit<Item>[]> {
  const unseen = hits
    .map(({ item }) => item)
    .filter(({ id }) => !question.excludedIds.includes(id));
  const visible = await takeVisible(unseen, ASSISTANT_MAX_CITATIONS);
  return hits.filter(({ item }) => visible.includes(item));
}

export async function findCitations(
  query: SearchQuery,
  sources: AnswerSources,
): Promise<SearchHit<Insight>[]> {
  const { index, question } = sources;
  const resultCount = CANDIDATE_COUNT + question.excludedIds.length;
  const hits = await selectCitations(await retrieveEntries(index, query, resultCount), sources);
  const insights = await index.fetchInsights(hits.map(({ item }) => item));
  return hits.flatMap((hit) => {
    const insight = insights.find(({ id }) => id === hit.item.id);
    return insight ? [{ ...hit, item: insight }] : [];
  });
}
