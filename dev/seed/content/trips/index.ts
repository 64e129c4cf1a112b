import type { SeedTrip } from '../types';
import { COMMUNITY_TRIPS } from './community';
import { MAYA_AFRICA_AND_AMERICAS_TRIPS } from './mayaAfricaAndAmericas';
import { MAYA_ASIA_TRIPS } from './mayaAsia';
import { MAYA_EUROPE_TRIPS } from './mayaEurope';

export const TRIPS: SeedTrip[] = [
  ...MAYA_ASIA_TRIPS,
  ...MAYA_EUROPE_TRIPS,
  ...MAYA_AFRICA_AND_AMERICAS_TRIPS,
  ...COMMUNITY_TRIPS,
];
