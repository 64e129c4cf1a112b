import { screen } from '@testing-library/react-native';

import { fillField, navigate, press, renderApp } from '../renderApp';
import { createTestUser } from '../users';

/** No other test or seed has insights here, so the stops are the guide's ten sights. */
export const SEOUL = { id: '1835848', name: 'Seoul', countryCode: 'KR', lat: 37.57, lng: 126.98 };

export async function openAssistant(city = SEOUL) {
  const user = await createTestUser({ interests: ['food'] });
  await renderApp({ user });
  await navigate('Assistant', { city });
  await screen.findByText(/^What would you like to know/);
  return user;
}

export async function sendQuestion(text) {
  await fillField('Your question', text);
  await press('Send');
}

export const getQuestionField = () => screen.getByLabelText('Your question');
