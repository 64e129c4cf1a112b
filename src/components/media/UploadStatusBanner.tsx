import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { useRetryUploads, useUploadSummary } from '@/hooks/media/useUploadQueue';

import { describeUploadStatus } from './uploadStatus';
import { UploadStatusCard } from './UploadStatusCard';

/** Summarizes the upload queue and opens its screen. Renders nothing while the queue is empty. */
export function UploadStatusBanner({ className }: { className?: string }): ReactElement | null {
  const navigation = useNavigation();
  const retryUploads = useRetryUploads();
  const summary = useUploadSummary();
  const status = describeUploadStatus(summary);
  if (!status) return null;
  return (
    <UploadStatusCard
      status={status}
      className={className}
      onPress={() => navigation.navigate('Uploads')}
      trailing={
        summary.remainingCount === 0 && (
          <Button
            label="Retry"
            aria-label="Retry uploads"
            variant="tinted"
            size="medium"
            onPress={() => retryUploads()}
          />
        )
      }
    />
  );
}
