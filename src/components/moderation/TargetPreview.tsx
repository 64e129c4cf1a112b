import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconDisc, Skeleton, Text, Touchable } from '@/components/ui';
import { getErrorText } from '@/services/common/errors';

/** What a moderator sees of a reported insight, trip or profile. */
export interface TargetContent {
  thumbnail: ReactNode;
  title: string;
  detail: string;
  text: string;
  /** Hidden, or suspended for a profile. */
  isRestricted: boolean;
  onOpen: () => void;
}

interface TargetPreviewProps {
  /** Undefined while loading; null when the target is deleted or private. */
  content: TargetContent | null | undefined;
  error: Error | null;
}

export function TargetPreview({ content, error }: TargetPreviewProps): ReactElement {
  if (content === undefined && !error) return <Skeleton shape="card" className="h-[116px]" />;
  if (!content) {
    return (
      <View className="flex-row items-center gap-3">
        <IconDisc icon={error ? 'alert-circle-outline' : 'trash-outline'} accent="neutral" />
        <Text variant="secondary" tone="muted" className="flex-1">
          {error ? getErrorText(error) : 'This was deleted or made private.'}
        </Text>
      </View>
    );
  }
  return (
    <Touchable className="gap-2" onPress={content.onOpen}>
      <View className="flex-row items-center gap-3">
        <View className="h-16 w-16 overflow-hidden rounded-xl">{content.thumbnail}</View>
        <View className="flex-1 gap-0.5">
          <Text variant="headline" numberOfLines={2}>
            {content.title}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {content.detail}
          </Text>
        </View>
      </View>
      {!!content.text && (
        <Text variant="secondary" tone="body" numberOfLines={3}>
          {content.text}
        </Text>
      )}
    </Touchable>
  );
}
