import { publishInsight } from '../../functions/src/compose';
import { searchInsights } from '../../functions/src/insights';
import { runCallable } from '../support/callables';
import { removeDocument } from '../support/database';
import { buildPublishRequest } from '../support/fixtures/insights';
import { createTestUser } from '../support/users';

const MUNICH = { cityId: '2867714', lat: 48.137, lng: 11.575 };

const request = buildPublishRequest({
  ...MUNICH,
  placeName: 'Viktualienmarkt',
  body: 'Ask for an espresso after the long walk.',
});
const lisbonRequest = buildPublishRequest({ title: 'Espresso', placeName: 'Espresso bar' });
let user;

beforeAll(async () => {
  user = await createTestUser();
  await runCallable(publishInsight, user, request);
  await runCallable(publishInsight, user, lisbonRequest);
});
afterAll(() =>
  Promise.all(
    [request, lisbonRequest].map(({ insightId }) => removeDocument(`insights/${insightId}`)),
  ),
);

test.each(['munich', ' München ', 'munchen'])('"%s" finds an insight in Munich', async (query) => {
  const { insights } = await runCallable(searchInsights, user, { query });

  expect(insights.map(({ id }) => id)).toContain(request.insightId);
});

test('the start of a place name finds its insight', async () => {
  const { insights } = await runCallable(searchInsights, user, { query: 'Viktua' });

  expect(insights[0].id).toBe(request.insightId);
});

test("a named city's match precedes a closer match elsewhere", async () => {
  const { insights } = await runCallable(searchInsights, user, { query: 'espresso münchen' });

  expect(insights[0].id).toBe(request.insightId);
});
