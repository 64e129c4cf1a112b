import type { ReactElement } from 'react';

import type { MapViewProps } from '@/device/map';
import { useDependencies } from '@/hooks/common/useDependencies';

export function MapView(props: MapViewProps): ReactElement {
  const { map } = useDependencies().device;
  return <map.MapView {...props} />;
}
