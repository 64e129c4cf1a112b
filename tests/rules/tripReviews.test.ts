import { fetchReviewSuggestions } from '@/services/plans/tripReviews';

import { createTestBackend } from '../support/backend';
import { seedInsight } from '../support/fixtures/insights';
import { seedPlan } from '../support/fixtures/plans';
import { seedTrip } from '../support/fixtures/trips';
import { createTestUser } from '../support/users';

test('a stop that the traveler has reviewed is not offered again', async () => {
  const user = await createTestUser();
  const stops = ['Reviewed', 'Not reviewed'].map((placeName) => ({ placeName, lng: -9.15 }));
  const [{ trip }, backend] = await Promise.all([
    seedTrip(user.id, {}, [{ localDateTime: '2026-05-02T10:00:00' }]),
    createTestBackend(user),
    seedPlan(user.id, { startDate: '2026-05-01' }, stops),
    seedInsight(user, { placeName: 'Reviewed', status: 'hidden' }),
  ]);

  const suggestions = await fetchReviewSuggestions(backend, trip);

  expect(suggestions.map(({ item }) => item.placeName)).toEqual(['Not reviewed']);
});
