import { getCountryFlag } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

export function FlagDisc({ countryCode }: { countryCode: string }): ReactElement {
  return (
    <View aria-hidden className="h-10 w-10 items-center justify-center rounded-full bg-fill">
      <Text variant="section" allowFontScaling={false}>
        {getCountryFlag(countryCode)}
      </Text>
    </View>
  );
}
