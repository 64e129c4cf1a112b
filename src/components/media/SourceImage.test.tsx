import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { SourceImage } from './SourceImage';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderPendingImage() {
  render(
    <SourceImage
      imageKey="cover"
      source={undefined}
      hasPlaceholder
      fallback={<Text>Artwork</Text>}
    />,
  );
}

const queryFallback = () => screen.queryByText('Artwork', { includeHiddenElements: true });

test('shows no placeholder while the source has been pending for less than a second', () => {
  renderPendingImage();
  act(() => jest.advanceTimersByTime(900));
  expect(queryFallback()).toBeNull();
});

test('shows the placeholder when the source has been pending for a second', () => {
  renderPendingImage();
  act(() => jest.advanceTimersByTime(1000));
  expect(queryFallback()).toBeOnTheScreen();
});
