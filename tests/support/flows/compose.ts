import { LISBON } from '../fixtures/cities';
import { fillField } from '../renderApp';

const PLACE = { insightId: null, placeName: 'Ramiro', lat: 38.72, lng: -9.14, category: 'food' };
export const PREFILL = { city: LISBON, place: PLACE };
export const TITLE = 'Garlic prawns first';
export const BODY = 'Order the garlic prawns, and keep the bread for the sauce.';

export async function fillText(body = BODY) {
  await fillField('Title', TITLE);
  await fillField('Your story', body);
}
