import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Card, IconDisc, Text, type IconName, type LabeledAction } from '@/components/ui';

interface MapNoticeProps {
  icon: IconName;
  title: string;
  message: string;
  action: LabeledAction;
  secondaryAction?: LabeledAction;
}

export function MapNotice({
  icon,
  title,
  message,
  action,
  secondaryAction,
}: MapNoticeProps): ReactElement {
  return (
    <Card variant="floating" aria-live="polite" className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconDisc icon={icon} />
        <View className="flex-1">
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {message}
          </Text>
        </View>
      </View>
      <View className="flex-row gap-2">
        {secondaryAction && (
          <Button {...secondaryAction} variant="neutral" size="medium" className="flex-1" />
        )}
        <Button {...action} size="medium" className="flex-1" />
      </View>
    </Card>
  );
}
