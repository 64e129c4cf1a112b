import { formatPlanLink, type Plan } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Card, IconButton, ListRow, Sheet, showErrorToast, Text } from '@/components/ui';
import { useDependencies } from '@/hooks/common/useDependencies';
import { useSetPlanSharing } from '@/hooks/plans/usePlanMutations';

function SharingOptions({ plan }: { plan: Plan }): ReactElement {
  const { device, linkOrigin } = useDependencies();
  const { mutate, isPending, variables: isSharingRequested } = useSetPlanSharing(plan);
  const isShared = isPending ? isSharingRequested : plan.visibility === 'shared';
  const url = plan.shareToken && formatPlanLink(linkOrigin, plan.shareToken);

  function setIsShared(value: boolean): void {
    if (!isPending && value !== isShared) mutate(value);
  }

  function sendLink(): void {
    if (!url) return;
    device.sharing.shareLink({ url, message: `${plan.name} on Wayleaf` }).catch(showErrorToast);
  }

  return (
    <>
      <View>
        <ListRow
          title="Private"
          subtitle="Only you can see this plan"
          icon="lock-closed"
          accent="neutral"
          isPadded={false}
          isSelected={!isShared}
          onPress={() => setIsShared(false)}
        />
        <ListRow
          title="Shared"
          subtitle="Followers with the link see its dates, stops and notes"
          icon="people"
          accent="primary"
          isPadded={false}
          isSelected={isShared}
          onPress={() => setIsShared(true)}
        />
      </View>
      {(isShared || url) && (
        <>
          <Card variant="filled">
            <Text variant="secondary" tone="body" selectable>
              {url ?? 'Creating the link…'}
            </Text>
          </Card>
          <Button
            icon="share-outline"
            label="Send link"
            isLoading={isPending && isShared}
            isDisabled={!isShared}
            onPress={sendLink}
          />
          <Button
            variant="danger"
            label="Revoke link"
            isLoading={isPending && !isShared}
            isDisabled={!url}
            onPress={() => setIsShared(false)}
          />
        </>
      )}
    </>
  );
}

export function SharePlanButton({ plan }: { plan: Plan }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="share-outline" label="Share plan" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Share this plan">
        <SharingOptions plan={plan} />
      </Sheet>
    </>
  );
}
