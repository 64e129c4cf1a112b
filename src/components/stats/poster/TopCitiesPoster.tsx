import { formatQuantity, getCountryFlag, getCountryName } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { POSTER_COLORS } from '@/constants/theme';

import type { PosterContent } from './posterContent';
import { FigureRow } from './PosterFigures';
import { usePosterStyle } from './posterStyle';
import { PosterText } from './PosterText';
import { PosterWorld } from './PosterWorld';

const MAX_CITY_COUNTS = { square: 3, story: 5 };
/** These fill the ranks that a short list leaves open. */
const VACANT_ROWS = [
  { name: 'Next stop', detail: 'Open to ideas' },
  { name: 'Somewhere new', detail: 'Still on the list' },
  { name: 'The big one', detail: 'One day' },
];

function getNameLayout({ length }: string): { size: number; numberOfLines: number } {
  if (length <= 22) return { size: 20, numberOfLines: 1 };
  return length <= 28 ? { size: 16, numberOfLines: 1 } : { size: 12, numberOfLines: 2 };
}

interface RankRowProps {
  rank: number;
  name: string;
  detail: string;
  /** Draws an outlined rank, for a row without a city. */
  isVacant?: boolean;
}

function RankRow({ rank, name, detail, isVacant = false }: RankRowProps): ReactElement {
  const { unit } = usePosterStyle();
  const discColor = rank === 1 ? POSTER_COLORS.pin : POSTER_COLORS.glow;
  return (
    <View className="flex-row items-center" style={{ gap: 12 * unit }}>
      <View
        className="items-center justify-center"
        style={{
          width: 34 * unit,
          height: 34 * unit,
          borderRadius: 17 * unit,
          borderWidth: 1.5 * unit,
          borderColor: discColor,
          backgroundColor: isVacant ? undefined : discColor,
        }}
      >
        <PosterText size={15} weight="extrabold" color={isVacant ? discColor : POSTER_COLORS.night}>
          {rank}
        </PosterText>
      </View>
      <View className="flex-1">
        <PosterText weight="extrabold" {...getNameLayout(name)}>
          {name}
        </PosterText>
        <PosterText size={11} isSecondary>
          {detail}
        </PosterText>
      </View>
    </View>
  );
}

export function TopCitiesPoster({ content }: { content: PosterContent }): ReactElement {
  const { format, stats, figures } = content;
  const { unit } = usePosterStyle();
  const cities = stats.cities.slice(0, MAX_CITY_COUNTS[format]);
  const vacantRows = VACANT_ROWS.slice(0, Math.max(0, VACANT_ROWS.length - cities.length));
  const hasRoomForMap = format === 'story' && cities.length <= VACANT_ROWS.length;
  return (
    <>
      <View
        className="flex-1 justify-center"
        style={{ gap: (cities.length > VACANT_ROWS.length ? 14 : 8) * unit }}
      >
        {hasRoomForMap && <PosterWorld stats={stats} />}
        {cities.map(({ id, name, countryCode, tripCount }, index) => (
          <RankRow
            key={id}
            rank={index + 1}
            name={name}
            detail={`${getCountryFlag(countryCode)} ${formatQuantity(tripCount, 'trip')} · ${getCountryName(countryCode)}`}
          />
        ))}
        {vacantRows.map((row, index) => (
          <RankRow key={row.name} rank={cities.length + index + 1} isVacant {...row} />
        ))}
      </View>
      <FigureRow figures={figures} />
    </>
  );
}
