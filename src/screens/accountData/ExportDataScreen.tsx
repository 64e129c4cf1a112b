import { EXPORT_RETENTION_DAYS, formatQuantity } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { DataSummaryCard, type DataSummaryRow } from '@/components/accountData/DataSummaryCard';
import { ExportStatusCard } from '@/components/accountData/ExportStatusCard';
import { FormIntroduction } from '@/components/accounts/FormIntroduction';
import { Banner, Button, FormScreen, ScreenHeader, StaleDataBanner, Text } from '@/components/ui';
import {
  useDataExport,
  useDownloadDataExport,
  useRequestDataExport,
} from '@/hooks/accountData/useDataExport';
import { usePendingUploadCount } from '@/hooks/media/useUploadQueue';

const ARCHIVE_CONTENTS: DataSummaryRow[] = [
  {
    icon: 'images',
    accent: 'art',
    title: 'Photos and videos',
    subtitle: 'The copies you uploaded to trips, insights and your profile',
  },
  {
    icon: 'map',
    accent: 'outdoors',
    title: 'Trip routes',
    subtitle: 'As GeoJSON, which map apps can open',
  },
  {
    icon: 'document-text',
    accent: 'food',
    title: 'All your records',
    subtitle: 'Profile, trips, plans, insights, follows and chats, as JSON',
  },
];

export function ExportDataScreen(): ReactElement {
  const { query, status } = useDataExport();
  const request = useRequestDataExport();
  const download = useDownloadDataExport();
  const pendingUploadCount = usePendingUploadCount();
  const dataExport = query.data;

  const header = (
    <>
      <ScreenHeader title="Export my data" />
      <StaleDataBanner
        error={query.error}
        offlineMessage="Connect to export."
        onRetry={() => void query.refetch()}
      />
    </>
  );
  const footer =
    dataExport && status === 'ready' ? (
      <>
        <Button
          label="Download archive"
          icon="download-outline"
          isLoading={download.isPending}
          onPress={() => download.mutate(dataExport)}
        />
        <Button
          label="Make a new archive"
          variant="text"
          size="medium"
          isLoading={request.isPending}
          onPress={() => request.mutate()}
        />
      </>
    ) : (
      <Button
        label={status === 'failed' ? 'Try again' : 'Prepare my archive'}
        isDisabled={status === 'preparing'}
        isLoading={query.isPending || request.isPending}
        onPress={() => request.mutate()}
      />
    );

  return (
    <FormScreen header={header} footer={footer}>
      <FormIntroduction
        icon="archive"
        title="Take your travels with you"
        message="One ZIP file with everything in your Wayleaf account."
      />
      {dataExport && status && <ExportStatusCard dataExport={dataExport} status={status} />}
      {pendingUploadCount > 0 && (
        <Banner
          icon="cloud-upload-outline"
          message={`${formatQuantity(pendingUploadCount, 'photo')} still to upload won't be included.`}
        />
      )}
      <DataSummaryCard rows={ARCHIVE_CONTENTS} />
      <Text variant="caption" tone="muted">
        The archive includes your private trips and plans. Only you can download it, for{' '}
        {EXPORT_RETENTION_DAYS} days.
      </Text>
    </FormScreen>
  );
}
