import { LISBON, PORTO, ROME } from '../fixtures/cities';
import { seedTrip } from '../fixtures/trips';

const PORTUGAL_PHOTOS = [
  { city: LISBON, localDateTime: '2026-05-01T09:00:00' },
  { city: PORTO, localDateTime: '2026-05-03T18:00:00' },
];
export const ROME_PHOTOS = [{ city: ROME, localDateTime: '2026-05-10T09:00:00' }];

export const seedPortugalTrip = (ownerId) =>
  seedTrip(ownerId, { title: 'Portugal', visibility: 'public' }, PORTUGAL_PHOTOS);

export const seedRomeTrip = (ownerId) =>
  seedTrip(ownerId, { title: 'Rome', visibility: 'public' }, ROME_PHOTOS);
