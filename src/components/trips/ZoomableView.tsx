import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getPanLimits, type Size } from './panLimits';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableViewProps {
  width: number;
  height: number;
  /** The content's own size, whose edges limit panning. Defaults to the view's size. */
  contentSize?: Size;
  /** Dragging pans the content only while this is true; otherwise the parent list scrolls. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** Pinch or double-tap to zoom, and drag to pan. */
export function ZoomableView(props: ZoomableViewProps): ReactElement {
  const {
    width,
    height,
    contentSize = { width, height },
    isZoomed,
    onZoomChange,
    children,
  } = props;
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  function clampTransform(scale: number, x: number, y: number): typeof transform.value {
    'worklet';
    const limits = getPanLimits({ width, height }, contentSize, scale);
    return { scale, x: clamp(x, -limits.x, limits.x), y: clamp(y, -limits.y, limits.y) };
  }

  /** Keeps the content under the focal point in place. */
  function zoomAround(nextScale: number, focalX: number, focalY: number): typeof transform.value {
    'worklet';
    const { scale, x, y } = transform.get();
    const offsetX = focalX - width / 2;
    const offsetY = focalY - height / 2;
    const ratio = nextScale / scale;
    return clampTransform(
      nextScale,
      offsetX - (offsetX - x) * ratio,
      offsetY - (offsetY - y) * ratio,
    );
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
      transform.set(zoomAround(nextScale, focalX, focalY));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform(scale, x + changeX, y + changeY));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(({ x, y }) => {
      const nextScale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      transform.set(withTiming(zoomAround(nextScale, x, y)));
      scheduleOnRN(onZoomChange, nextScale > 1);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)} touchAction="pan-x">
      <View collapsable={false} className="overflow-hidden" style={{ width, height }}>
        <Animated.View style={[{ width, height }, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
