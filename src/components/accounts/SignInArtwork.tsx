import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';

import { Logo, Text } from '@/components/ui';
import { POSTER_COLORS } from '@/constants/theme';

const { night, forest, emerald, leaf, mint, horizon, sun, white } = POSTER_COLORS;

/** In a shorter window the landscape is cropped, to leave room for the form. */
const FULL_LANDSCAPE_MIN_HEIGHT = 720;

function Landscape(): ReactElement {
  const isCropped = useWindowDimensions().height < FULL_LANDSCAPE_MIN_HEIGHT;
  return (
    <View aria-hidden className={`w-full ${isCropped ? 'h-32' : 'aspect-[39/23] max-h-72'}`}>
      <LinearGradient
        colors={[forest, emerald, horizon]}
        locations={[0, 0.1, 0.65]}
        style={StyleSheet.absoluteFill}
      >
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 390 230"
          preserveAspectRatio={isCropped ? 'xMidYMin slice' : 'xMidYMax slice'}
        >
          <Circle cx={286} cy={100} r={34} fill={sun} />
          <Path d="M0 110L60 62L98 92L160 40L234 114L284 94L390 134V230H0Z" fill={mint} />
          <Path d="M0 148Q70 94 150 136Q225 176 390 114V230H0Z" fill={leaf} />
          <Path d="M0 172Q110 198 200 168Q290 138 390 174V230H0Z" fill={forest} />
          <Path
            d="M112 203Q134 192 130 174C126 138 230 146 308 130"
            fill="none"
            stroke={white}
            strokeWidth={3.5}
            strokeLinecap="round"
            strokeDasharray="0.1 9"
          />
        </Svg>
      </LinearGradient>
    </View>
  );
}

export function SignInArtwork(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View className="grow">
      <LinearGradient colors={[night, forest]} style={{ flexGrow: 1, paddingTop: top }}>
        <View className="grow items-center justify-center gap-1 px-4 pt-5">
          <Logo color={white} />
          <Text role="heading" variant="display" weight="bold" tone="onMedia" isCompact>
            Wayleaf
          </Text>
          <Text tone="onMedia" className="text-center">
            Your photos already know where you've been.
          </Text>
        </View>
      </LinearGradient>
      <Landscape />
    </View>
  );
}
