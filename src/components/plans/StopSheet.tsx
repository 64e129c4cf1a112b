import { listDayItems, type Insight, type PlanItem } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, Button, Sheet, showErrorToast } from '@/components/ui';
import { useDependencies } from '@/hooks/common/useDependencies';
import { useOpenInsight } from '@/hooks/insights/useOpenInsight';
import type { PlanEditor } from '@/hooks/plans/usePlanEditor';
import { usePlanTip } from '@/hooks/plans/usePlanTip';

import { StopControls } from './StopControls';
import { StopNoteSheet } from './StopNoteSheet';
import { StopTip } from './StopTip';

interface StopSheetProps {
  item: PlanItem;
  items: readonly PlanItem[];
  dayCount: number;
  editor?: PlanEditor;
  onClose: () => void;
}

export function StopSheet({
  item,
  items,
  dayCount,
  editor,
  onClose,
}: StopSheetProps): ReactElement {
  const { device } = useDependencies();
  const openInsight = useOpenInsight();
  const tip = usePlanTip(item.insightId);
  const [isEditingNote, setIsEditingNote] = useState(false);
  const { placeName, lat, lng, note } = item;

  function openTip(insight: Insight): void {
    onClose();
    openInsight(insight);
  }

  function openInMaps(): void {
    device.sharing.openInMaps({ lat, lng, name: placeName }).catch(showErrorToast);
  }

  if (isEditingNote) return <StopNoteSheet item={item} onClose={onClose} />;
  return (
    <Sheet isOpen onClose={onClose} title={placeName}>
      {tip && <StopTip tip={tip} onPress={() => openTip(tip)} />}
      {!!note && <Banner accent="neutral" icon="document-text-outline" message={note} />}
      <View className="flex-row gap-2">
        <Button
          variant="tinted"
          size="medium"
          icon="navigate-outline"
          label="Open in Maps"
          className="shrink grow"
          onPress={openInMaps}
        />
        {editor && (
          <Button
            variant="neutral"
            size="medium"
            icon="create-outline"
            label={note ? 'Edit note' : 'Add a note'}
            className="shrink grow"
            onPress={() => setIsEditingNote(true)}
          />
        )}
      </View>
      {editor && (
        <StopControls
          item={item}
          stops={listDayItems(items, item.day)}
          dayCount={dayCount}
          editor={editor}
          onDone={onClose}
        />
      )}
    </Sheet>
  );
}
