import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { Text } from './Text';
import { ThemeScope } from './ThemeScope';

interface DialogProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** A centred modal card, open while mounted. Android back calls `onClose`. */
export function Dialog({ title, onClose, children }: DialogProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <ScrollView
          // Otherwise the first press only closes the keyboard of the form behind the dialog.
          keyboardShouldPersistTaps="handled"
          className="bg-scrim"
          contentContainerClassName="grow items-center justify-center px-4 py-16"
        >
          <View className="w-full max-w-[360px] gap-2 rounded-[20px] border border-border bg-surface p-5">
            <Text role="heading" variant="section">
              {title}
            </Text>
            {children}
          </View>
        </ScrollView>
      </ThemeScope>
    </Modal>
  );
}
