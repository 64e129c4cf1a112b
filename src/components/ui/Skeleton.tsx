import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useThemeColors } from '@/hooks/ui/useThemeColors';

const SHAPE_CLASSES = {
  text: 'rounded-md',
  card: 'rounded-xl',
  circle: 'rounded-full',
  square: '',
};

interface SkeletonProps extends Pick<ViewProps, 'className' | 'style'> {
  shape?: keyof typeof SHAPE_CLASSES;
}

export function Skeleton({ shape = 'text', className = '', style }: SkeletonProps): ReactElement {
  const { border } = useThemeColors();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <View
      aria-hidden
      aria-busy
      className={`overflow-hidden ${SHAPE_CLASSES[shape]} ${className}`}
      style={style}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: border }, pulseStyle]} />
    </View>
  );
}

export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  return (
    <View className="gap-4 p-4">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <Skeleton shape="circle" className="h-11 w-11" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-3/5" />
            <Skeleton className="h-3 w-2/5" />
          </View>
        </View>
      ))}
    </View>
  );
}
