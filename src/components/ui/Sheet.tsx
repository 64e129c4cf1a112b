import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/hooks/ui/useAndroidBack';

import { BottomBar } from './BottomBar';
import { ConfirmDialog, DISCARD_PROMPT } from './ConfirmDialog';
import { IconButton } from './IconButton';
import { SheetModal } from './SheetModal';
import { Text } from './Text';

export interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  onClose: () => void;
  /** Called when the sheet has slid into place. */
  onOpened?: () => void;
  title: string;
  footer?: ReactNode;
  size?: 'content' | 'full';
  /** False when the children of a full sheet bring their own list. */
  isScrollable?: boolean;
  /** Asks before closing. */
  hasUnsavedChanges?: boolean;
}

function OpenSheet({
  onClose,
  onOpened,
  title,
  footer,
  size = 'content',
  isScrollable = true,
  hasUnsavedChanges = false,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [isConfirming, setIsConfirming] = useState(false);
  const requestClose = (): void => (hasUnsavedChanges ? setIsConfirming(true) : onClose());

  useAndroidBack(requestClose);

  const header = (
    <View className="flex-row items-center gap-2 pb-1 pl-4 pr-1.5">
      <Text role="heading" variant="cardTitle" numberOfLines={2} isCompact className="flex-1">
        {title}
      </Text>
      <IconButton icon="close" label="Close" onPress={requestClose} />
    </View>
  );
  const dialogProps = {
    role: 'dialog',
    'aria-modal': true,
    'aria-label': title,
    onAccessibilityEscape: requestClose,
  } as const;

  return (
    <>
      <SheetModal
        isFullHeight={size === 'full'}
        isDismissible={!hasUnsavedChanges}
        isContentDraggable={isScrollable}
        onOpened={onOpened}
        onDismiss={onClose}
      >
        {size === 'content' ? (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View {...dialogProps} style={{ paddingBottom: bottom + 16 }}>
              {header}
              <View className="gap-3 px-4">
                {children}
                {!!footer && <View className="gap-2 pt-1">{footer}</View>}
              </View>
            </View>
          </BottomSheetScrollView>
        ) : (
          <View {...dialogProps} className="flex-1">
            {header}
            {isScrollable ? (
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View className="gap-3 px-4" style={{ paddingBottom: bottom + 16 }}>
                  {children}
                </View>
              </BottomSheetScrollView>
            ) : (
              <View className="flex-1">{children}</View>
            )}
            {!!footer && <BottomBar>{footer}</BottomBar>}
          </View>
        )}
      </SheetModal>
      <ConfirmDialog
        {...DISCARD_PROMPT}
        isOpen={isConfirming}
        onConfirm={onClose}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

/** A bottom sheet whose children are mounted only while it is open. */
export function Sheet({ isOpen, ...props }: SheetProps): ReactElement | null {
  return isOpen ? <OpenSheet {...props} /> : null;
}
