import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/ui';

import { MapPoster } from './MapPoster';
import { NumbersPoster } from './NumbersPoster';
import { getPosterHeadline, POSTER_SIZES, type PosterContent } from './posterContent';
import { PosterHills } from './PosterHills';
import { DESIGN_WIDTH, POSTER_PADDING, POSTER_PALETTES, PosterStyleContext } from './posterStyle';
import { PosterText } from './PosterText';
import { TopCitiesPoster } from './TopCitiesPoster';

const TEMPLATE_BODIES = { map: MapPoster, numbers: NumbersPoster, topCities: TopCitiesPoster };

/** A story's top padding and hills keep its text clear of the controls of social apps. */
function getFrameLayout({ format, template }: PosterContent) {
  if (format === 'story') return { paddingTop: 52, headlineSize: 32, hillHeight: 96 };
  return { paddingTop: 22, headlineSize: 25, hillHeight: template === 'numbers' ? 76 : 0 };
}

interface PosterProps {
  content: PosterContent;
  /** In dp. Everything in the poster scales with it. */
  width: number;
  ref?: Ref<View>;
}

export function Poster({ content, width, ref }: PosterProps): ReactElement {
  const size = POSTER_SIZES[content.format];
  const unit = width / DESIGN_WIDTH;
  const palette = POSTER_PALETTES[content.template];
  const { paddingTop, headlineSize, hillHeight } = getFrameLayout(content);
  const Body = TEMPLATE_BODIES[content.template];
  return (
    <PosterStyleContext value={{ unit, palette }}>
      <View
        ref={ref}
        collapsable={false}
        style={{
          width,
          height: (width * size.height) / size.width,
          backgroundColor: palette.gradient[0],
        }}
      >
        <LinearGradient colors={palette.gradient} style={StyleSheet.absoluteFill} />
        {hillHeight > 0 && <PosterHills height={hillHeight} />}
        <View
          className="flex-1"
          style={{
            paddingHorizontal: POSTER_PADDING * unit,
            paddingTop: paddingTop * unit,
            paddingBottom: Math.max(hillHeight, 20) * unit,
            gap: 4 * unit,
          }}
        >
          <View className="flex-row items-center" style={{ gap: 4 * unit }}>
            <PosterText size={13} isSecondary className="flex-1">
              {`@${content.username}`}
            </PosterText>
            <Logo size={16 * unit} color={palette.text} />
            <PosterText size={13} weight="bold">
              Wayleaf
            </PosterText>
          </View>
          <PosterText size={headlineSize} numberOfLines={2}>
            {getPosterHeadline(content)}
          </PosterText>
          <Body content={content} />
        </View>
      </View>
    </PosterStyleContext>
  );
}
