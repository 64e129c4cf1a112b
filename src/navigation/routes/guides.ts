import type { Phrase } from '@wayleaf/domain';

import { CityGuideScreen } from '@/screens/guides/CityGuideScreen';
import { PhraseScreen } from '@/screens/guides/PhraseScreen';

import type { RouteTable } from '../types';

export type GuidesParams = {
  CityGuide: { cityId: string };
  Phrase: { phrase: Phrase; language: string };
};

export const guidesRoutes: RouteTable<GuidesParams> = {
  CityGuide: { screen: CityGuideScreen },
  Phrase: { screen: PhraseScreen, options: { animation: 'slide_from_bottom' } },
};
