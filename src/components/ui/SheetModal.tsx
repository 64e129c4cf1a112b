import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useLayoutEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION = { duration: 250 };
const TOP_GAP = 12;

interface SheetModalProps extends PropsWithChildren {
  isFullHeight: boolean;
  /** Whether a swipe or a press on the backdrop closes the sheet. */
  isDismissible: boolean;
  isContentDraggable: boolean;
  onOpened?: () => void;
  onDismiss: () => void;
}

// The library's own handle and background are announced as sliders.
function Handle(): ReactElement {
  return (
    <View className="items-center pb-1 pt-2">
      <View className="h-1 w-9 rounded-full bg-border-strong" />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View className="rounded-t-[20px] bg-surface" style={style} />;
}

/** Adapts the library's imperative modal: it slides in on mount and out on unmount. */
export function SheetModal({
  isFullHeight,
  isDismissible,
  isContentDraggable,
  onOpened,
  onDismiss,
  children,
}: SheetModalProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => modal?.dismiss();
  }, []);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.55}
        pressBehavior={isDismissible ? 'close' : 'none'}
        accessibilityLabel="Dismiss"
      />
    ),
    [isDismissible],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={top + TOP_GAP}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableDynamicSizing={!isFullHeight}
      enablePanDownToClose={isDismissible}
      enableContentPanningGesture={isContentDraggable}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION}
      handleComponent={Handle}
      backgroundComponent={Background}
      backdropComponent={renderBackdrop}
      onChange={(snapIndex) => snapIndex === 0 && onOpened?.()}
      // The library also reports the end of the exit animation, when another sheet may be open.
      onDismiss={() => modalRef.current && onDismiss()}
    >
      {children}
    </BottomSheetModal>
  );
}
