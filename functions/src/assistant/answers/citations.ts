import { ASSISTANT_MAX_CITATIONS, type Insight } from '@wayleaf/domain';

import type { SearchHit } from '../../search/ranking';
import { retrieveInsights } from '../../search/retrieval';
import type { SearchQuery } from '../../search/searchQuery';
import type { AnswerSources } from './answer';

/** Turns `hits` into at most three that the user may see and has not just been shown. */
export async function selectCitations(
  hits: SearchHit<Insight>[],
  { question, takeVisible }: AnswerSources,
): Promise<SearchHit<Insight>[]> {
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
  return selectCitations(await retrieveInsights(sources.index, query), sources);
}
