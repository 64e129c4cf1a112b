import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Divider, Text } from '@/components/ui';

export function SettingsSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="mb-2 gap-2">
      <Text role="heading" variant="label" tone="muted" className="px-1">
        {title}
      </Text>
      <Card isPadded={false}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
