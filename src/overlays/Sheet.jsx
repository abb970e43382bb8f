import {
  BottomSheetBackdrop,
  BottomSheetHandle,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Button } from '../components/ui';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { layout, radii, spacing, springs, useTheme } from '../theme';
import { useHideCoveredContent } from './SheetProvider';

// Without these limits the sheet's pan would take over a slider's horizontal drag on Android.
const PAN_OFFSETS = [-10, 10];

function SheetBackdrop({ style, ...backdropProps }) {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel="Close"
      style={[style, { backgroundColor: colors.scrim }]}
    />
  );
}

// The library's default background is a focusable element that screen readers call "adjustable".
function SheetBackground({ style }) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

// The library's handle is also an "adjustable" element, with no action to adjust it.
function SheetHandle(handleProps) {
  return <BottomSheetHandle {...handleProps} accessible={false} />;
}

/** Drives the imperative modal from `isVisible`; `onClose` reports only the user's dismissals. */
function useControlledModal(isVisible, onClose) {
  const modalRef = useRef(null);
  // Calling `dismiss` on a dismissed modal blocks its next `present`.
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isVisible === isPresentedRef.current) {
      return;
    }
    isPresentedRef.current = isVisible;
    if (isVisible) {
      modalRef.current.present();
    } else {
      modalRef.current.dismiss();
    }
  }, [isVisible]);

  function handleDismiss() {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return { ref: modalRef, onDismiss: handleDismiss };
}

/** A bottom sheet as tall as its content. Its children render under SheetProvider. */
export function Sheet({
  isVisible,
  onClose,
  title,
  actionLabel,
  onAction,
  footer,
  children,
  testID,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // A sheet renders above the navigator, where it would stay over the next screen.
  const isOpen = useIsScreenFocused() && isVisible;
  const modalProps = useControlledModal(isOpen, onClose);
  const [headerHeight, setHeaderHeight] = useState(layout.minTouchTarget);
  const [footerHeight, setFooterHeight] = useState(0);
  useAndroidBack(isOpen, onClose);
  useHideCoveredContent(isOpen);

  const barStyle = [styles.bar, { backgroundColor: colors.surface }];
  const bottomPadding = Math.max(insets.bottom, spacing.lg);
  // The sheet measures only the scroll content, so that reserves the header and footer heights.
  const bodyPadding = {
    paddingTop: headerHeight + spacing.xs,
    paddingBottom: footer ? footerHeight : bottomPadding,
  };

  return (
    <BottomSheetModal
      {...modalProps}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={title}
      animationConfigs={springs.sheet}
      topInset={insets.top + spacing.xxl}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      activeOffsetY={PAN_OFFSETS}
      failOffsetX={PAN_OFFSETS}
      handleComponent={SheetHandle}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleIndicatorStyle={[styles.handle, { backgroundColor: colors.outline }]}
    >
      <View onAccessibilityEscape={onClose} style={styles.content} testID={testID}>
        <View
          onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
          style={[barStyle, styles.header]}
        >
          <AppText role="heading" variant="section" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          {actionLabel && <Button variant="text" label={actionLabel} onPress={onAction} />}
        </View>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.body, bodyPadding]}>{children}</View>
        </BottomSheetScrollView>
        {footer && (
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[barStyle, styles.footer, { paddingBottom: bottomPadding }]}
          >
            {footer}
          </View>
        )}
      </View>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  handle: { width: 36 },
  content: { flex: 1 },
  bar: { position: 'absolute', left: 0, right: 0, zIndex: 1, paddingHorizontal: spacing.screen },
  header: {
    top: 0,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: layout.minTouchTarget,
    paddingRight: spacing.screen - spacing.sm,
  },
  title: { flex: 1 },
  body: { paddingHorizontal: spacing.screen },
  footer: { bottom: 0, gap: spacing.sm, paddingTop: spacing.md },
});
