import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconDisc, Text, type IconName } from '@/components/ui';

interface FormIntroductionProps {
  title: string;
  message: string;
  icon?: IconName;
}

export function FormIntroduction({ title, message, icon }: FormIntroductionProps): ReactElement {
  return (
    <View className="gap-1.5">
      {icon && <IconDisc icon={icon} size="large" className="mb-2.5" />}
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text tone="muted">{message}</Text>
    </View>
  );
}
