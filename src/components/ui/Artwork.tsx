import { CATEGORIES, hashText, type Category } from '@wayleaf/domain';
import { useId, useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { ARTWORK_PALETTES, POSTER_COLORS } from '@/constants/theme';

import { createLandscape, LANDSCAPE_HEIGHT, LANDSCAPE_WIDTH } from './landscape';

interface ArtworkProps extends Pick<ViewProps, 'className' | 'style'> {
  /** Selects the shapes, and the palette when `category` and `countryCode` are absent. */
  seed: string;
  category?: Category | null;
  countryCode?: string | null;
}

/** A landscape that fills its box, for content without a photo. */
export function Artwork({
  seed,
  category,
  countryCode,
  className = '',
  style,
}: ArtworkProps): ReactElement {
  const gradientId = useId();
  const landscape = useMemo(() => createLandscape(seed), [seed]);
  const palette =
    ARTWORK_PALETTES[category ?? CATEGORIES[hashText(countryCode ?? seed) % CATEGORIES.length]];
  return (
    <View aria-hidden className={`overflow-hidden ${className}`} style={style}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${LANDSCAPE_WIDTH} ${LANDSCAPE_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={palette.sky} />
            <Stop offset="0.62" stopColor={palette.horizon} />
          </LinearGradient>
        </Defs>
        <Rect width={LANDSCAPE_WIDTH} height={LANDSCAPE_HEIGHT} fill={`url(#${gradientId})`} />
        <Circle {...landscape.sun} fill={POSTER_COLORS.sun} />
        <Path d={landscape.mountains} fill={palette.far} />
        <Path d={landscape.hills} fill={palette.middle} />
        <Path d={landscape.foreground} fill={palette.near} />
        <Path
          d={landscape.trail}
          fill="none"
          stroke={POSTER_COLORS.sun}
          strokeOpacity={0.55}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="0.1 9"
        />
      </Svg>
    </View>
  );
}
