import {
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import {
  type ReactElement,
  type RefObject,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
} from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOpenCount } from '../../hooks/useOpenCount';
import { motion, radii, sizes, spacing, useTheme } from '../../theme';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { GetIsSheetClosedContext } from './sheetContext';
import { useAndroidBack } from './useAndroidBack';
import { useExpiringContainer } from './useExpiringContainer';

export type SheetModalProps = SheetContentProps & {
  isOpen: boolean;
  onClose: () => void;
  canSwipeToClose?: boolean;
  /** Pass false when the content has its own vertical drag, as a spinner does. */
  canDragContent?: boolean;
};

/**
 * Mounts a new BottomSheetModal for each opening. That resets the state of `children`, and avoids
 * reusing a modal that was dismissed twice, which never presents again.
 */
export function SheetModal(props: SheetModalProps): ReactElement | null {
  const openCount = useOpenCount(props.isOpen);
  return openCount > 0 ? <PresentedModal key={openCount} {...props} /> : null;
}

function PresentedModal({
  isOpen,
  onClose,
  canSwipeToClose = true,
  canDragContent = true,
  ...contentProps
}: SheetModalProps): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const Container = useExpiringContainer(isOpen);
  const onCloseRef = useRef<(() => void) | null>(null);
  const requestClose = useCallback(() => onCloseRef.current?.(), []);
  const getIsClosed = useCallback(() => onCloseRef.current === null, []);

  // Null once closed or unmounted, so a late onDismiss cannot close the next opening.
  useLayoutEffect(() => {
    onCloseRef.current = isOpen ? onClose : null;
    return () => {
      onCloseRef.current = null;
    };
  }, [isOpen, onClose]);

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [isOpen]);

  useAndroidBack(requestClose, isOpen);

  // The library ignores a `dismiss` that precedes its first layout, and opens the sheet anyway.
  const dismissIfClosed = useCallback(
    (index: number) => {
      if (index >= 0 && getIsClosed()) modalRef.current?.dismiss();
    },
    [getIsClosed],
  );

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => <SheetBackdrop {...props} onPress={requestClose} />,
    [requestClose],
  );

  return (
    <>
      <ModalToggle modalRef={modalRef} isOpen={isOpen} />
      <BottomSheetModal
        ref={modalRef}
        // The default groups the whole sheet into one accessibility element.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        stackBehavior="push"
        topInset={top + spacing.sm}
        animationConfigs={motion.spring}
        enablePanDownToClose={canSwipeToClose}
        enableContentPanningGesture={canDragContent}
        enableBlurKeyboardOnGesture
        keyboardBlurBehavior="restore"
        onChange={dismissIfClosed}
        onDismiss={requestClose}
        containerComponent={Container}
        backdropComponent={renderBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        style={{ marginHorizontal: Math.max(width - sizes.maxContentWidth, 0) / 2 }}
        backgroundStyle={{ backgroundColor: colors.sheet }}
      >
        <GetIsSheetClosedContext value={getIsClosed}>
          <SheetContent {...contentProps} />
        </GetIsSheetClosedContext>
      </BottomSheetModal>
    </>
  );
}

type ModalToggleProps = { modalRef: RefObject<BottomSheetModal | null>; isOpen: boolean };

/**
 * As the modal's preceding sibling, its effect runs before the portal's, so a closing sheet keeps
 * its last open content. A layout effect would lose `dismiss` whenever the portal renders in the
 * same commit, because the library's inner ref is null until that commit ends.
 */
function ModalToggle({ modalRef, isOpen }: ModalToggleProps): null {
  useEffect(() => {
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [modalRef, isOpen]);
  return null;
}

// The library's background and handle are focusable, with labels that cannot be translated.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={[styles.handle, { backgroundColor: useTheme().colors.accentContainer }]} />;
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  handle: {
    width: 38,
    height: 5,
    alignSelf: 'center',
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    borderRadius: radii.full,
  },
});
