import type { CitySummary } from '@wayleaf/domain';

import { AssistantScreen } from '@/screens/assistant/AssistantScreen';
import { BuildItineraryScreen } from '@/screens/assistant/BuildItineraryScreen';

import type { RouteTable } from '../types';

export type AssistantParams = {
  Assistant: { city?: CitySummary } | undefined;
  BuildItinerary: { city?: CitySummary; dayCount?: number; hasAllInterests?: boolean } | undefined;
};

export const assistantRoutes: RouteTable<AssistantParams> = {
  Assistant: { screen: AssistantScreen },
  BuildItinerary: { screen: BuildItineraryScreen },
};
