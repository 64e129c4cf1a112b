import { act, renderHook } from '@testing-library/react-native';
import { IMPORT_BATCH_MAX_PHOTOS } from '@wayleaf/domain';

import { usePhotoIdSelection } from './usePhotoIdSelection';

function selectPhotos(photoCount) {
  const onExceed = jest.fn();
  const { result } = renderHook(() =>
    usePhotoIdSelection({ maxCount: IMPORT_BATCH_MAX_PHOTOS, onExceed }),
  );
  act(() =>
    result.current.togglePhotos(Array.from({ length: photoCount }, (_, index) => `${index}`)),
  );
  return {
    selectedCount: result.current.selectedIds.size,
    hasExceeded: onExceed.mock.calls.length > 0,
  };
}

test('an import takes 200 photos', () => {
  expect(selectPhotos(200)).toEqual({ selectedCount: 200, hasExceeded: false });
});

test('an import refuses the 201st photo', () => {
  expect(selectPhotos(201)).toEqual({ selectedCount: 200, hasExceeded: true });
});
