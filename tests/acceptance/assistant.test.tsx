import { screen, waitFor } from '@testing-library/react-native';

import { findDocuments } from '../support/database';
import { seedExhaustedQuota } from '../support/fixtures/assistant';
import { fillField, navigate, press, renderApp, setOnline } from '../support/renderApp';
import { createTestUser } from '../support/users';

/** No other test or seed has insights here, so the stops are the guide's ten sights. */
const SEOUL = { id: '1835848', name: 'Seoul', countryCode: 'KR', lat: 37.57, lng: 126.98 };

async function openAssistant(city = SEOUL) {
  const user = await createTestUser({ interests: ['food'] });
  await renderApp({ user });
  await navigate('Assistant', { city });
  await screen.findByText(/^What would you like to know/);
  return user;
}

async function sendQuestion(text) {
  await fillField('Your question', text);
  await press('Send');
}

const getField = () => screen.getByLabelText('Your question');

test("acceptance check 10: a question asked offline shows You're offline and is preserved", async () => {
  await openAssistant();
  await setOnline(false);

  await sendQuestion('Which plug do I need?');

  await screen.findByText('Your question is kept until you reconnect.');
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(getField()).toHaveDisplayValue('Which plug do I need?');
});

test('keeps the question when it cannot be answered', async () => {
  await openAssistant({ ...SEOUL, id: 'unknown' });

  await sendQuestion('Should I tip?');

  expect(await screen.findByText("Couldn't answer, try again")).toBeOnTheScreen();
  expect(getField()).toHaveDisplayValue('Should I tip?');
});

test('shows the daily limit with its reset time', async () => {
  await seedExhaustedQuota((await openAssistant()).id);

  await sendQuestion('Should I tip?');

  expect(await screen.findByText('Daily limit reached')).toBeOnTheScreen();
  expect(screen.getByText(/ask again (today|tomorrow) at \d/)).toBeOnTheScreen();
});

test("adds a reply's stops to a plan", async () => {
  const user = await openAssistant();
  await press('What should I see?');

  await press('Add to itinerary');
  await press('Save');

  await screen.findByText(/^Saved to/);
  const [plan] = await findDocuments('plans', { ownerId: user.id });
  expect(await findDocuments(`plans/${plan.id}/items`)).toHaveLength(3);
});

test('clears the history on the server', async () => {
  const user = await openAssistant();
  await sendQuestion('Which plug do I need?');
  await screen.findByText(/Sockets take type/);

  await press('Clear history');
  await press('Clear');

  await screen.findByText(/^What would you like to know/);
  expect(await findDocuments('chatMessages', { userId: user.id })).toEqual([]);
});

test('saves an itinerary that ran out of stops as a plan', async () => {
  const user = await openAssistant();
  await press('Build itinerary');
  await screen.findByText(/^We ran out after/);

  await press('Save as a plan');

  await waitFor(() => expect(screen.getAllByText('Trip to Seoul')).not.toHaveLength(0));
  expect(await findDocuments('plans', { ownerId: user.id })).toMatchObject([
    { cityId: SEOUL.id, days: 3 },
  ]);
});
