import { getCountryName, type CitySummary } from '@wayleaf/domain';

export function formatCityAndCountry({ name, countryCode }: CitySummary): string {
  return `${name}, ${getCountryName(countryCode)}`;
}
