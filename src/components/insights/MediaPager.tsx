import { clampNumber, type Insight } from '@wayleaf/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import { InsightCover } from './InsightCover';

interface MediaPagerProps {
  insight: Insight;
  index: number;
  onIndexChange: (index: number) => void;
  /** Names the action of `onPress`. */
  label: string;
  onPress: () => void;
  /** Drawn over the current page. */
  video?: ReactNode;
}

/** Fills its parent. Only the current page and its neighbours load their images. */
export function MediaPager({
  insight,
  index,
  onIndexChange,
  label,
  onPress,
  video,
}: MediaPagerProps): ReactElement {
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const width = measuredWidth || windowWidth;
  const pageCount = Math.max(1, insight.media.length);
  return (
    <ScrollView
      horizontal
      pagingEnabled
      scrollEnabled={pageCount > 1}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      className="flex-1"
      onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}
      onScroll={({ nativeEvent }) =>
        onIndexChange(
          clampNumber(Math.round(nativeEvent.contentOffset.x / width), 0, pageCount - 1),
        )
      }
    >
      {Array.from({ length: pageCount }, (_, pageIndex) => (
        <Pressable
          key={pageIndex}
          role="button"
          aria-label={pageCount > 1 ? `${label}, ${pageIndex + 1} of ${pageCount}` : label}
          className="h-full"
          style={{ width }}
          onPress={() => onPress()}
        >
          {Math.abs(pageIndex - index) <= 1 ? (
            <InsightCover
              insight={insight}
              mediaIndex={pageIndex}
              variant="display"
              className="flex-1"
            />
          ) : (
            <View className="flex-1 bg-fill" />
          )}
          {pageIndex === index && video}
        </Pressable>
      ))}
    </ScrollView>
  );
}
