import { isActiveUser, type ModerationAction, type ReportTarget, type User } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, ConfirmDialog } from '@/components/ui';
import { useModerateContent } from '@/hooks/moderation/useModerateContent';

import type { TargetContent } from './TargetPreview';

interface ModerationActionsProps {
  target: ReportTarget;
  content: TargetContent | null;
  owner: User | null | undefined;
  hasOpenReports: boolean;
}

interface ActionText {
  label: string;
  successText: string;
}

function getRestoreText({ target, content, hasOpenReports }: ModerationActionsProps): ActionText {
  if (hasOpenReports && !content?.isRestricted) {
    return { label: 'Dismiss', successText: 'Reports dismissed' };
  }
  if (!content) return { label: 'Remove from list', successText: 'Removed from the list' };
  return target.targetType === 'user'
    ? { label: 'Lift suspension', successText: 'Suspension lifted' }
    : { label: 'Restore', successText: 'Restored' };
}

export function ModerationActions(props: ModerationActionsProps): ReactElement {
  const { target, content, owner, hasOpenReports } = props;
  const { mutate, isPending, variables } = useModerateContent();
  const [isConfirmingSuspension, setIsConfirmingSuspension] = useState(false);
  const closeDialog = (): void => setIsConfirmingSuspension(false);
  const isProfile = target.targetType === 'user';
  const canSuspend = !!owner && isActiveUser(owner) && owner.role !== 'moderator';

  function renderButton(
    action: ModerationAction,
    { label, successText }: ActionText,
  ): ReactElement {
    return (
      <Button
        label={label}
        aria-label={content ? `${label}: ${content.title}` : label}
        variant={action === 'restore' ? 'tinted' : 'neutral'}
        size="medium"
        className="grow"
        isLoading={isPending && variables.action === action && !isConfirmingSuspension}
        isDisabled={isPending}
        onPress={() => mutate({ ...target, action, successText })}
      />
    );
  }

  function suspendOwner({ id, username }: User): void {
    const successText = `Suspended ${username}`;
    mutate(
      { targetType: 'user', targetId: id, action: 'restrict', successText },
      { onSettled: closeDialog },
    );
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {renderButton('restore', getRestoreText(props))}
      {hasOpenReports &&
        !!content &&
        !isProfile &&
        renderButton('restrict', { label: 'Hide', successText: 'Hidden from travelers' })}
      {canSuspend && (
        <>
          <Button
            label="Suspend"
            aria-label={`Suspend: ${owner.username}`}
            variant="danger"
            size="medium"
            className="grow"
            isDisabled={isPending}
            onPress={() => setIsConfirmingSuspension(true)}
          />
          <ConfirmDialog
            isOpen={isConfirmingSuspension}
            title={`Suspend ${owner.username}?`}
            message="They can't post or follow anyone, and all their trips and insights are hidden. You can lift the suspension later."
            confirmLabel="Suspend account"
            isDestructive
            isLoading={isPending}
            onConfirm={() => suspendOwner(owner)}
            onClose={closeDialog}
          />
        </>
      )}
    </View>
  );
}
