import { listCountryCodes, type PeriodStats } from '@wayleaf/domain';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { WorldOverview } from '@/components/geo/WorldOverview';
import { POSTER_COLORS } from '@/constants/theme';

import { usePosterStyle } from './posterStyle';

const MAP_COLORS = {
  land: POSTER_COLORS.emerald,
  border: POSTER_COLORS.night,
  visited: POSTER_COLORS.glow,
  pin: POSTER_COLORS.pin,
  pinBorder: POSTER_COLORS.white,
};

/** The world map, which extends into the poster's side padding. */
export function PosterWorld({ stats }: { stats: PeriodStats }): ReactElement {
  const { unit } = usePosterStyle();
  const countryCodes = useMemo(() => listCountryCodes(stats), [stats]);
  return (
    <View style={{ marginLeft: -24 * unit, marginRight: -14 * unit }}>
      <WorldOverview countryCodes={countryCodes} cities={stats.cities} colors={MAP_COLORS} />
    </View>
  );
}
