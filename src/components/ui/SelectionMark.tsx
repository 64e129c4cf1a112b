import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';

interface SelectionMarkProps {
  isSelected: boolean;
  shape?: 'circle' | 'square';
}

export function SelectionMark({ isSelected, shape = 'circle' }: SelectionMarkProps): ReactElement {
  return (
    <View
      className={`h-6 w-6 items-center justify-center ${shape === 'circle' ? 'rounded-full' : 'rounded-md'} ${isSelected ? 'bg-primary' : 'border-[1.5px] border-muted'}`}
    >
      {isSelected && <Icon name="checkmark" size={16} tone="onPrimary" />}
    </View>
  );
}
