import { REPORT_REASONS, type ReportReason, type ReportTarget } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SubmitError } from '@/components/accounts/SubmitError';
import { Button, ListRow, Sheet, Text } from '@/components/ui';
import { useReportContent } from '@/hooks/moderation/useReportContent';

import { REASON_TEXTS, TARGET_NOUNS } from './reportText';

interface ReportFormProps extends ReportTarget {
  onClose: () => void;
}

function ReportForm({ onClose, ...target }: ReportFormProps): ReactElement {
  const [reason, setReason] = useState<ReportReason | null>(null);
  const reporting = useReportContent(target, onClose);

  function sendReport(): void {
    if (reason) reporting.mutate(reason);
  }

  return (
    <>
      <Text variant="secondary" tone="muted">
        What's wrong? A moderator will take a look. The traveler won't know who reported it.
      </Text>
      <View role="radiogroup" aria-label="Reason">
        {REPORT_REASONS.map((option) => (
          <ListRow
            key={option}
            aria-label={REASON_TEXTS[option].label}
            title={REASON_TEXTS[option].label}
            subtitle={REASON_TEXTS[option].description}
            icon={REASON_TEXTS[option].icon}
            accent={option === reason ? 'primary' : 'neutral'}
            isSelected={option === reason}
            isPadded={false}
            onPress={() => setReason(option)}
          />
        ))}
      </View>
      <SubmitError error={reporting.error} onRetry={sendReport} />
      <Button
        label="Send report"
        isDisabled={!reason}
        isLoading={reporting.isPending}
        onPress={sendReport}
      />
    </>
  );
}

export function ReportSheet({
  isOpen,
  ...formProps
}: ReportFormProps & { isOpen: boolean }): ReactElement {
  const { targetType, onClose } = formProps;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={`Report this ${TARGET_NOUNS[targetType]}`}>
      <ReportForm {...formProps} />
    </Sheet>
  );
}
