import * as functions from '../../functions/src';
import { runCallable } from '../support/callables';
import { createTestId, writeDocument } from '../support/database';
import { LISBON } from '../support/fixtures/cities';

// Release checks send these requests from outside the project, so their names and shapes are fixed.
const REQUEST_BY_CALLABLE = {
  reverseGeocodeCoordinates: { coordinates: [{ lat: 38.73, lng: -9.15 }] },
  searchCities: { query: 'lisboa' },
  publishInsight: {
    insightId: 'insight',
    cityId: LISBON.id,
    placeName: 'Ramiro',
    lat: 38.72,
    lng: -9.14,
    category: 'food',
    title: 'Garlic prawns first',
    body: 'Order the garlic prawns, and keep the bread for the sauce.',
    media: [],
  },
  reportContent: { targetType: 'insight', targetId: 'insight', reason: 'spam' },
  deleteAccount: {},
  getCityGuide: { cityId: LISBON.id },
  askAssistant: { messageId: 'message', cityId: LISBON.id, text: 'Should I tip?' },
};

const newUser = { id: createTestId('u') };
beforeAll(() => writeDocument(`users/${newUser.id}`, { authId: newUser.id }));

const callableNames = Object.keys(REQUEST_BY_CALLABLE);
const callAs = (user, name) => runCallable(functions[name], user, REQUEST_BY_CALLABLE[name]);

test.each(callableNames)('%s refuses a signed-out caller', async (name) => {
  await expect(callAs(null, name)).rejects.toMatchObject({ code: 'unauthenticated' });
});

// The request is validated first, so this error also shows that its shape is accepted. The app
// stores require `deleteAccount` to work for every account.
test.each(callableNames.filter((name) => name !== 'deleteAccount'))(
  '%s refuses a user who has not completed onboarding',
  async (name) => {
    await expect(callAs(newUser, name)).rejects.toMatchObject({
      code: 'failed-precondition',
      details: { userMessage: 'Finish setting up your profile first.' },
    });
  },
);
