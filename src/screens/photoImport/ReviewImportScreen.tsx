import type { ReactElement } from 'react';

import { DraftScreen } from '@/components/photoImport/DraftScreen';
import { ImportReview } from '@/components/photoImport/ImportReview';
import type { ScreenProps } from '@/navigation/types';

export function ReviewImportScreen({
  navigation,
  route,
}: ScreenProps<'ReviewImport'>): ReactElement {
  function returnToOrigin(): void {
    const { origin } = route.params;
    if (origin === 'profile') navigation.popTo('Tabs', { screen: 'Profile' });
    // An import into a trip also leaves the photo picker under this screen.
    else navigation.pop(origin === 'trip' ? 2 : 1);
  }

  return (
    <DraftScreen title="Review trips" leading="close">
      {(draft) => <ImportReview draft={draft} onFinish={returnToOrigin} />}
    </DraftScreen>
  );
}
