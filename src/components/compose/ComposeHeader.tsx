import type { ReactElement } from 'react';

import { ScreenHeader } from '@/components/ui';

export function ComposeHeader({ isEditing }: { isEditing: boolean }): ReactElement {
  return <ScreenHeader title={isEditing ? 'Edit insight' : 'New insight'} leading="close" />;
}
