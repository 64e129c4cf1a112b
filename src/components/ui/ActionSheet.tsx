import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Accent } from '@/hooks/ui/useAccentColors';

import type { LabeledAction } from './Button';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction extends LabeledAction {
  icon: IconName;
  description?: string;
  accent?: Accent;
  isDestructive?: boolean;
}

interface ActionSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  actions: readonly SheetAction[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(({ label, icon, description, accent = 'neutral', isDestructive, onPress }) => (
          <ListRow
            key={label}
            aria-label={label}
            title={label}
            subtitle={description}
            icon={icon}
            accent={isDestructive ? 'danger' : accent}
            isDestructive={isDestructive}
            isPadded={false}
            hasChevron={false}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
