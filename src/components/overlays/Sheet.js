import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../data/AppProvider';
import { t } from '../../i18n';
import {
  createThemedStyles,
  MOTION_DURATION_MS,
  radii,
  spacing,
} from '../../theme';
import { TextInputContext } from '../form/TextInput';
import { Text } from '../Text';

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

function Backdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessibilityLabel={t('common.dismiss')}
    />
  );
}

// The library's own background and handle announce themselves as sliders.
function Background({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

// VoiceOver ignores only the siblings of a modal view, and this one is the navigator's sibling.
function Container({ children }) {
  const styles = useStyles();
  return (
    <View
      accessibilityViewIsModal
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      {children}
    </View>
  );
}

function PresentedSheet({ title, subtitle, accessory, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { backButton, SheetTextInput } = useServices();
  const modalRef = useRef(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    modalRef.current.present();
    const unsubscribe = backButton.subscribe(() => modalRef.current.dismiss());
    return () => {
      isMountedRef.current = false;
      unsubscribe();
    };
  }, [backButton]);

  function handleDismiss() {
    if (isMountedRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      topInset={insets.top + spacing.small}
      keyboardBlurBehavior="restore"
      containerComponent={Container}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={() => modalRef.current.dismiss()}
          // The content stays on screen while the sheet slides away, where a second tap would save twice.
          onStartShouldSetResponderCapture={() => !isMountedRef.current}
          style={[
            styles.content,
            { paddingBottom: Math.max(insets.bottom, spacing.gutter) },
          ]}
        >
          <View style={styles.heading}>
            <View style={styles.titleRow}>
              <Text role="heading" variant="heading" style={styles.title}>
                {title}
              </Text>
              {accessory}
            </View>
            {subtitle ? <Text color="textMuted">{subtitle}</Text> : null}
          </View>
          <TextInputContext value={SheetTextInput}>{children}</TextInputContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet that is open while it is mounted. `onClose` runs when the
 * rider drags it down, taps the backdrop or presses Android back, and must
 * unmount it. The content renders outside the screen's navigation context.
 */
export function Sheet(props) {
  // Sheets draw above the navigator, where one would cover a screen that a notification opens.
  return useIsFocused() ? <PresentedSheet {...props} /> : null;
}

const useStyles = createThemedStyles(colors => ({
  container: { pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.gap,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
    opacity: 0.5,
  },
  content: {
    gap: spacing.gap,
    paddingHorizontal: spacing.large,
    paddingTop: spacing.tight,
  },
  heading: { gap: spacing.tight },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  title: { flex: 1 },
}));
