import { splitIntoChunks } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui';

import type { StatFigure, StatMetric } from '../statMetrics';
import { CONTENT_WIDTH, fitFontSize, usePosterStyle } from './posterStyle';
import { PosterText } from './PosterText';

const COLUMN_GAP = 10;
/** A figure takes the room of at least this many digits, which its label needs. */
const MIN_DIGIT_COUNT = 4;

const METRIC_ICONS: Record<StatMetric, IconName> = {
  countryCount: 'earth',
  cityCount: 'business',
  tripCount: 'airplane',
  photoCount: 'camera',
  dayCount: 'sunny',
  distanceKm: 'compass',
};

interface FigureProps {
  figure: StatFigure;
  valueSize: number;
  labelSize: number;
}

function Figure({ figure, valueSize, labelSize }: FigureProps): ReactElement {
  return (
    <View>
      <PosterText size={valueSize} weight="extrabold">
        {figure.value}
      </PosterText>
      <PosterText size={labelSize} isSecondary>
        {figure.label}
      </PosterText>
    </View>
  );
}

/** All figures on one line, which shrinks as they grow in number or length. */
export function FigureRow({ figures }: { figures: StatFigure[] }): ReactElement {
  const { unit } = usePosterStyle();
  const isCrowded = figures.length > 3;
  const digitCount = figures.reduce(
    (sum, { value }) => sum + Math.max(MIN_DIGIT_COUNT, value.length),
    0,
  );
  const valueSize = fitFontSize(digitCount, CONTENT_WIDTH - figures.length * COLUMN_GAP, 32);
  return (
    <View
      className={isCrowded ? 'flex-row justify-between' : 'flex-row'}
      style={{ gap: isCrowded ? 0 : 28 * unit }}
    >
      {figures.map((figure) => (
        <Figure
          key={figure.metric}
          figure={figure}
          valueSize={valueSize}
          labelSize={isCrowded ? 10 : 12}
        />
      ))}
    </View>
  );
}

interface FigureGridProps {
  figures: StatFigure[];
  columnCount: number;
  maxValueSize: number;
  labelSize: number;
}

/** Figures in equal columns, each under a rule. */
export function FigureGrid(props: FigureGridProps): ReactElement {
  const { figures, columnCount, maxValueSize, labelSize } = props;
  const { unit, palette } = usePosterStyle();
  const columnWidth = (CONTENT_WIDTH - (columnCount - 1) * COLUMN_GAP) / columnCount;
  const digitCount = Math.max(...figures.map(({ value }) => value.length));
  const valueSize = fitFontSize(digitCount, columnWidth, maxValueSize);
  return (
    <View style={{ gap: labelSize * unit }}>
      {splitIntoChunks(figures, columnCount).map((row) => (
        <View key={row[0].metric} className="flex-row" style={{ gap: COLUMN_GAP * unit }}>
          {row.map((figure) => (
            <View key={figure.metric} style={{ width: columnWidth * unit, gap: 5 * unit }}>
              <View style={{ height: unit, backgroundColor: palette.text, opacity: 0.25 }} />
              <View className="flex-row items-center justify-between">
                <Figure figure={figure} valueSize={valueSize} labelSize={labelSize} />
                {columnCount === 1 && (
                  <Icon
                    name={METRIC_ICONS[figure.metric]}
                    size={44 * unit}
                    color={palette.secondaryText}
                  />
                )}
              </View>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
