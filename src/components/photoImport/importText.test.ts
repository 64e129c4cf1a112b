import { LISBON, PORTO, ROME } from '../../../tests/support/fixtures/cities';
import { formatProposalCities } from './importText';

const toPhotos = (cities) => cities.map((city) => ({ location: { city } }));

describe('formatProposalCities', () => {
  test('lists the cities of a trip that is named after its countries', () => {
    const photos = toPhotos([LISBON, PORTO, null, LISBON, ROME]);
    expect(formatProposalCities(photos, 'Portugal & Italy')).toBe('Lisbon, Porto, Rome');
  });

  test('does not repeat the cities that the title names', () => {
    expect(formatProposalCities(toPhotos([LISBON, PORTO]), 'Lisbon & Porto')).toBeNull();
  });
});
