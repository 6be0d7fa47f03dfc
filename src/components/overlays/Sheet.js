import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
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
import { useRegisterSheet } from './SheetProvider';
import { useToastClearance } from './ToastProvider';

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };
const HANDLE_BAR_HEIGHT = 4;
const HANDLE_HEIGHT = HANDLE_BAR_HEIGHT + 2 * spacing.gap;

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

function Heading({ titleRef, title, subtitle, accessory }) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <Text
          ref={titleRef}
          role="heading"
          variant="heading"
          style={styles.title}
        >
          {title}
        </Text>
        {accessory}
      </View>
      {subtitle ? <Text color="textMuted">{subtitle}</Text> : null}
    </View>
  );
}

function PresentedSheet({ title, subtitle, accessory, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { backButton, SheetTextInput } = useServices();
  const modalRef = useRef(null);
  const titleRef = useRef(null);
  const isMountedRef = useRef(false);
  const [contentHeight, setContentHeight] = useState(0);
  useRegisterSheet();
  useToastClearance(HANDLE_HEIGHT + contentHeight);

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

  function handleSnap(snapPointIndex) {
    if (snapPointIndex === 0 && titleRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }
  }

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
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onChange={handleSnap}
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
          onLayout={event => setContentHeight(event.nativeEvent.layout.height)}
          style={[
            styles.content,
            { paddingBottom: Math.max(insets.bottom, spacing.gutter) },
          ]}
        >
          <Heading
            titleRef={titleRef}
            title={title}
            subtitle={subtitle}
            accessory={accessory}
          />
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
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    width: 36,
    height: HANDLE_BAR_HEIGHT,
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
