import { screen, waitFor } from '@testing-library/react-native';

import { findDocuments } from '../support/database';
import { seedExhaustedQuota } from '../support/fixtures/assistant';
import { getQuestionField, openAssistant, sendQuestion, SEOUL } from '../support/flows/assistant';
import { navigate, press } from '../support/renderApp';

test('keeps the question when it cannot be answered', async () => {
  await openAssistant({ ...SEOUL, id: 'unknown' });

  await sendQuestion('Should I tip?');

  expect(await screen.findByText("Couldn't answer, try again")).toBeOnTheScreen();
  expect(getQuestionField()).toHaveDisplayValue('Should I tip?');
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

test('answers about the city that is chosen in the selector', async () => {
  await openAssistant();

  await press('City, Seoul');
  await press(/^Tokyo.*Japan$/);
  await sendQuestion('What is the emergency number?');

  expect(await screen.findByText(/Police: 110/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'City, Tokyo' })).toBeOnTheScreen();
});

test('reopens on the city of the last question', async () => {
  await openAssistant();
  await sendQuestion('Which plug do I need?');
  await screen.findByText(/Sockets take type/);
  await press('Back');

  await navigate('Assistant');

  expect(await screen.findByRole('button', { name: 'City, Seoul' })).toBeOnTheScreen();
});
