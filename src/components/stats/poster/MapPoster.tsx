import { getCountryFlag, getCountryName, listCountryCodes } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { hasCountryCount, type PosterContent } from './posterContent';
import { FigureGrid, FigureRow } from './PosterFigures';
import { usePosterStyle } from './posterStyle';
import { PosterText } from './PosterText';
import { PosterWorld } from './PosterWorld';

const MAX_FLAG_COUNT = 20;

function Flags({ countryCodes }: { countryCodes: string[] }): ReactElement {
  const { unit } = usePosterStyle();
  const hiddenCount = countryCodes.length - MAX_FLAG_COUNT;
  return (
    <View className="flex-row flex-wrap items-center" style={{ columnGap: 6 * unit }}>
      {countryCodes.slice(0, MAX_FLAG_COUNT).map((code) => (
        <PosterText key={code} size={16}>
          {countryCodes.length === 1
            ? `${getCountryFlag(code)} ${getCountryName(code)}`
            : getCountryFlag(code)}
        </PosterText>
      ))}
      {hiddenCount > 0 && <PosterText size={12} weight="bold">{`+${hiddenCount}`}</PosterText>}
    </View>
  );
}

export function MapPoster({ content }: { content: PosterContent }): ReactElement {
  const { format, stats, figures } = content;
  const { unit } = usePosterStyle();
  return (
    <>
      <View className="flex-1 justify-center">
        <PosterWorld stats={stats} />
      </View>
      {format === 'square' ? (
        <FigureRow figures={figures} />
      ) : (
        <View style={{ gap: 12 * unit }}>
          {hasCountryCount(content) && <Flags countryCodes={listCountryCodes(stats)} />}
          <FigureGrid figures={figures} columnCount={3} maxValueSize={34} labelSize={12} />
        </View>
      )}
    </>
  );
}
