import { useState } from 'react';

let lastZIndex = 0;

/**
 * Returns a `zIndex` above that of every map child mounted earlier. React Native orders native
 * children by `zIndex`, so a new child is always appended. On Android, react-native-maps 1.27
 * overwrites the child at an insertion index, and can then never remove that child from the map.
 */
export function useMountZIndex(): number {
  const [zIndex] = useState(() => (lastZIndex += 1));
  return zIndex;
}
