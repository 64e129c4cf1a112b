import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui';
import { FLOATING_SHADOW } from '@/constants/theme';

/** Marks a map card that opens the interactive map. The card is the control. */
export function ExpandMark(): ReactElement {
  return (
    <View
      className="absolute bottom-2 right-2 h-9 w-9 items-center justify-center rounded-full bg-surface"
      style={FLOATING_SHADOW}
    >
      <Icon name="expand-outline" size={18} />
    </View>
  );
}
