import type { CitySummary } from '../geo';

/** Much-visited cities that have city text and sights. The order is editorial and unpaid. */
export const POPULAR_GUIDE_CITIES: CitySummary[] = [
  { id: '1850147', name: 'Tokyo', countryCode: 'JP', lat: 35.69, lng: 139.69 },
  { id: '2267057', name: 'Lisbon', countryCode: 'PT', lat: 38.73, lng: -9.15 },
  { id: '3169070', name: 'Rome', countryCode: 'IT', lat: 41.89, lng: 12.51 },
  { id: '745044', name: 'Istanbul', countryCode: 'TR', lat: 41.01, lng: 28.95 },
  { id: '2988507', name: 'Paris', countryCode: 'FR', lat: 48.85, lng: 2.35 },
  { id: '2643743', name: 'London', countryCode: 'GB', lat: 51.51, lng: -0.13 },
  { id: '3451190', name: 'Rio de Janeiro', countryCode: 'BR', lat: -22.91, lng: -43.18 },
  { id: '5128581', name: 'New York City', countryCode: 'US', lat: 40.71, lng: -74.01 },
  { id: '1835848', name: 'Seoul', countryCode: 'KR', lat: 37.57, lng: 126.98 },
  { id: '2147714', name: 'Sydney', countryCode: 'AU', lat: -33.87, lng: 151.21 },
  { id: '1609350', name: 'Bangkok', countryCode: 'TH', lat: 13.75, lng: 100.5 },
  { id: '3369157', name: 'Cape Town', countryCode: 'ZA', lat: -33.93, lng: 18.42 },
];
