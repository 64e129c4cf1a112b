import { formatQuantity, listKeptProposals, type ImportDraft } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { GeoNamesCredit } from '@/components/geo/GeoNamesCredit';
import {
  Banner,
  BottomBar,
  Button,
  ConfirmDialog,
  OfflineBanner,
  ScreenScrollView,
} from '@/components/ui';
import { useAppSelector } from '@/hooks/common/useAppStore';
import { useSaveImport } from '@/hooks/photoImport/useSaveImport';
import { useScanRecord } from '@/hooks/photoImport/useScanRecord';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { getErrorText } from '@/services/common/errors';

import { formatSaveLabel } from './importText';
import { MissingFieldBanner } from './MissingFieldBanner';
import { ProposalList } from './ProposalList';
import { ReviewHeading } from './ReviewHeading';
import { SkippedPhotoBanners } from './SkippedPhotoBanners';

interface ImportReviewProps {
  draft: ImportDraft;
  onFinish: () => void;
}

export function ImportReview({ draft, onFinish }: ImportReviewProps): ReactElement {
  const save = useSaveImport();
  const { removeMatches } = useScanRecord();
  const assetIds = useAppSelector((state) => state.importDraft.summary.assetIds);
  const isReadOnly = useAppSelector((state) => state.importDraft.unconfirmedSave !== null);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasTrips = listKeptProposals(draft).length > 0;
  const incompleteCount = draft.incompletePhotos.length;
  const { discardDialogProps, allowLeaving } = useDiscardGuard(hasTrips || incompleteCount > 0);

  function finishImport(): void {
    removeMatches(assetIds);
    allowLeaving();
    onFinish();
  }

  function saveDraft(): void {
    setIsConfirming(false);
    if (hasTrips) save.mutate(draft, { onSuccess: finishImport });
    else finishImport();
  }

  function getButtonLabel(): string {
    if (save.isError) return 'Retry';
    return hasTrips ? formatSaveLabel(draft) : 'Done';
  }

  return (
    <>
      <OfflineBanner message="You can keep editing, and save when you're back online." />
      <ScreenScrollView>
        <View className={isReadOnly ? 'pointer-events-none gap-3 opacity-60' : 'gap-3'}>
          <ReviewHeading draft={draft} />
          <MissingFieldBanner draft={draft} field="location" />
          <MissingFieldBanner draft={draft} field="date" />
          <SkippedPhotoBanners droppedCount={draft.droppedPhotos.length} />
          <ProposalList draft={draft} />
        </View>
        {hasTrips && <GeoNamesCredit />}
      </ScreenScrollView>
      <BottomBar>
        {save.error && (
          <Banner
            accent="danger"
            icon="alert-circle-outline"
            title={getErrorText(save.error)}
            message="Nothing is lost, and trying again won't save anything twice."
          />
        )}
        <Button
          label={getButtonLabel()}
          isLoading={save.isPending}
          onPress={incompleteCount > 0 && !save.isError ? () => setIsConfirming(true) : saveDraft}
        />
      </BottomBar>
      <ConfirmDialog
        isOpen={isConfirming}
        title={`Leave out ${formatQuantity(incompleteCount, 'photo')}?`}
        message="A photo needs a location and a date to join a trip. You can import it again later."
        confirmLabel="Leave out"
        cancelLabel="Keep editing"
        onConfirm={saveDraft}
        onClose={() => setIsConfirming(false)}
      />
      <ConfirmDialog
        {...discardDialogProps}
        title="Discard this import?"
        message={
          isReadOnly
            ? 'These trips may already be saved. Retry instead, so that their photos upload.'
            : 'Your photos stay on your phone.'
        }
      />
    </>
  );
}
