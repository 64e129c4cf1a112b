import { formatQuantity } from '@wayleaf/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Pattern, Rect, Text as SvgText } from 'react-native-svg';

import { FONT_FAMILIES } from '@/constants/theme';
import { useThemeColors } from '@/hooks/ui/useThemeColors';

import { layOutRoute, PIN_RADIUS, type RouteLayout, type RouteStop } from './routeLayout';

interface RouteSketchProps {
  stops: readonly RouteStop[];
  height?: number;
}

const GRID_SPACING = 28;
const TEXT_STYLE = {
  fontFamily: FONT_FAMILIES.semibold,
  fontSize: 12,
  textAnchor: 'middle',
} as const;
/** Centres a line of `TEXT_STYLE` vertically. */
const BASELINE_OFFSET = 4.3;

function describeRoute(stops: readonly RouteStop[]): string {
  const labels = stops.flatMap(({ label }) => label ?? []);
  return `Route map: ${labels.length > 0 ? labels.join(', ') : formatQuantity(stops.length, 'stop')}`;
}

function Backdrop({ landPath }: Pick<RouteLayout, 'landPath'>): ReactElement {
  const { mapLand, mapWater, mapUnvisited, raised } = useThemeColors();
  if (landPath === null) {
    return (
      <>
        <Pattern id="grid" width={GRID_SPACING} height={GRID_SPACING} patternUnits="userSpaceOnUse">
          <Path d={`M0 1H${GRID_SPACING}M1 0V${GRID_SPACING}`} stroke={raised} strokeWidth={1.5} />
        </Pattern>
        <Rect width="100%" height="100%" fill={mapLand} />
        <Rect width="100%" height="100%" fill="url(#grid)" />
      </>
    );
  }
  return (
    <>
      <Rect width="100%" height="100%" fill={mapWater} />
      <Path
        d={landPath}
        fill={mapLand}
        fillRule="evenodd"
        stroke={mapUnvisited}
        strokeWidth={0.6}
      />
    </>
  );
}

function Route({ routePath, pins, labels }: RouteLayout): ReactElement {
  const { primary, onPrimary, surface, ink, mapLand } = useThemeColors();
  const numberedPins = pins.map((pin, index) => ({ ...pin, number: index + 1 }));
  return (
    <>
      <Path d={routePath} fill="none" stroke={primary} strokeWidth={2.5} strokeLinecap="round" />
      {labels.map(({ text, x, y }, index) => (
        <G key={index} transform={`translate(${x} ${y + BASELINE_OFFSET})`}>
          <SvgText {...TEXT_STYLE} stroke={mapLand} strokeWidth={3} strokeLinejoin="round">
            {text}
          </SvgText>
          <SvgText {...TEXT_STYLE} fill={ink}>
            {text}
          </SvgText>
        </G>
      ))}
      {/* Reversed, so that the start of a round trip lies on top of its end. */}
      {numberedPins.reverse().map(({ x, y, number }) => (
        <G key={number} transform={`translate(${x} ${y})`}>
          <Circle r={PIN_RADIUS} fill={primary} stroke={surface} strokeWidth={2} />
          <SvgText {...TEXT_STYLE} y={BASELINE_OFFSET} fill={onPrimary}>
            {number}
          </SvgText>
        </G>
      ))}
    </>
  );
}

/** A route with numbered stops that needs no map tiles, so it also shows offline. */
export function RouteSketch({ stops, height = 160 }: RouteSketchProps): ReactElement {
  const [width, setWidth] = useState(0);
  const layout = useMemo(
    () => (width > 0 ? layOutRoute(stops, { width, height }) : null),
    [stops, width, height],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={describeRoute(stops)}
      className="overflow-hidden rounded-2xl bg-map-land"
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {layout && (
        <Svg width={width} height={height}>
          <Backdrop landPath={layout.landPath} />
          <Route {...layout} />
        </Svg>
      )}
    </View>
  );
}
