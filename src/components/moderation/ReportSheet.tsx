// SCAFFOLD (social)
import type { ReactElement } from 'react';

export function ReportSheet(_props: {
  isOpen: boolean;
  targetType: 'insight' | 'trip' | 'user';
  targetId: string;
  onClose: () => void;
}): ReactElement | null {
  return null;
}
