import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PosterContent } from './posterContent';
import { FigureGrid } from './PosterFigures';

function getGridLayout({ format, figures }: PosterContent) {
  if (format === 'story') {
    return figures.length <= 3
      ? { columnCount: 1, maxValueSize: 56, labelSize: 15 }
      : { columnCount: 2, maxValueSize: 56, labelSize: 15 };
  }
  return figures.length <= 3
    ? { columnCount: figures.length, maxValueSize: 68, labelSize: 15 }
    : { columnCount: Math.ceil(figures.length / 2), maxValueSize: 34, labelSize: 12 };
}

export function NumbersPoster({ content }: { content: PosterContent }): ReactElement {
  return (
    <View className="flex-1 justify-center">
      <FigureGrid figures={content.figures} {...getGridLayout(content)} />
    </View>
  );
}
