import { formatCount, formatQuantity } from '@wayleaf/domain';

import type { IconName } from '@/components/ui';
import type { UploadSummary } from '@/hooks/media/useUploadQueue';

export interface UploadStatus {
  title: string;
  message: string;
  icon: IconName;
  accent: 'primary' | 'warning' | 'danger';
  /** From 0 to 1; null when nothing is uploading. */
  progress: number | null;
}

/** Returns null when the queue is empty. */
export function describeUploadStatus({
  remainingCount,
  failedCount,
  completedCount,
  pauseReason,
}: UploadSummary): UploadStatus | null {
  if (remainingCount + failedCount === 0) return null;
  if (remainingCount === 0) {
    return {
      title: `${formatQuantity(failedCount, 'photo')} didn't upload`,
      message: 'Your trips are saved.',
      icon: 'alert-circle',
      accent: 'danger',
      progress: null,
    };
  }
  if (pauseReason) {
    const isOffline = pauseReason === 'offline';
    return {
      title: `${formatQuantity(remainingCount, 'photo')} waiting to upload`,
      message: isOffline ? "Uploads resume when you're back online." : 'Uploads resume on Wi-Fi.',
      icon: isOffline ? 'cloud-offline' : 'wifi',
      accent: 'warning',
      progress: null,
    };
  }
  const totalCount = completedCount + remainingCount + failedCount;
  const failedText = failedCount > 0 ? ` · ${formatCount(failedCount)} failed` : '';
  return {
    title: `Uploading ${formatQuantity(remainingCount, 'photo')}`,
    message: `${formatCount(completedCount)} of ${formatCount(totalCount)} done${failedText}`,
    icon: 'cloud-upload',
    accent: 'primary',
    progress: completedCount / totalCount,
  };
}
