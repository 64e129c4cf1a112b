import { publishInsight } from '../../functions/src/compose';
import { searchInsights } from '../../functions/src/insights';
import { runCallable } from '../support/callables';
import { removeDocument } from '../support/database';
import { buildPublishRequest } from '../support/fixtures/insights';
import { createTestUser } from '../support/users';

const MUNICH = { cityId: '2867714', lat: 48.137, lng: 11.575 };

const request = buildPublishRequest(MUNICH);
let user;

beforeAll(async () => {
  user = await createTestUser();
  await runCallable(publishInsight, user, request);
});
afterAll(() => removeDocument(`insights/${request.insightId}`));

test.each(['munich', ' München ', 'munchen'])('"%s" finds an insight in Munich', async (query) => {
  const { insights } = await runCallable(searchInsights, user, { query });

  expect(insights.map(({ id }) => id)).toContain(request.insightId);
});
