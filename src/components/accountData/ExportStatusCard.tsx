import {
  BYTES_PER_MEGABYTE,
  formatCalendarDate,
  toCalendarDate,
  type DataExport,
  type DataExportStatus,
} from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { Banner, Card, ListRow, ProgressBar } from '@/components/ui';

interface ExportStatusCardProps {
  dataExport: DataExport;
  status: DataExportStatus;
}

const formatDay = (time: number): string =>
  formatCalendarDate(toCalendarDate(new Date(time)), 'MMM d');

function describeArchive({ sizeBytes = 0, requestedAt, expiresAt }: DataExport): string {
  const megabytes = Math.ceil(sizeBytes / BYTES_PER_MEGABYTE).toLocaleString('en-US');
  return `${megabytes} MB · Made ${formatDay(requestedAt)}\nAvailable until ${formatDay(expiresAt)}`;
}

export function ExportStatusCard({ dataExport, status }: ExportStatusCardProps): ReactElement {
  if (status === 'failed') {
    return (
      <Banner
        accent="danger"
        icon="alert-circle-outline"
        title="We couldn't finish your archive"
        message="Your data is safe. Please try again."
      />
    );
  }
  return (
    <Card variant="tinted" aria-live="polite" className="gap-1">
      {status === 'ready' ? (
        <ListRow
          isPadded={false}
          icon="checkmark-circle"
          accent="primary"
          title="Your archive is ready"
          subtitle={describeArchive(dataExport)}
        />
      ) : (
        <>
          <ListRow
            isPadded={false}
            icon="hourglass"
            accent="primary"
            title="Preparing your archive"
            subtitle="This can take a few minutes. You can leave and come back."
          />
          <ProgressBar progress={dataExport.progress} label="Archive progress" />
        </>
      )}
    </Card>
  );
}
