import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card, ListRow, ProgressBar } from '@/components/ui';

import type { UploadStatus } from './uploadStatus';

interface UploadStatusCardProps {
  status: UploadStatus;
  onPress?: () => void;
  trailing?: ReactNode;
  className?: string;
}

export function UploadStatusCard({
  status: { title, message, icon, accent, progress },
  onPress,
  trailing,
  className,
}: UploadStatusCardProps): ReactElement {
  return (
    <Card isPadded={false} className={className}>
      <View className="px-3.5 py-1">
        <ListRow
          title={title}
          subtitle={message}
          icon={icon}
          accent={accent}
          isPadded={false}
          trailing={trailing}
          onPress={onPress}
        />
        {progress !== null && (
          <ProgressBar progress={progress} label="Upload progress" className="mb-2.5" />
        )}
      </View>
    </Card>
  );
}
