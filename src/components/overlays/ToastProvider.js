import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, use, useCallback, useEffect, useState } from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  createThemedStyles,
  HeroTheme,
  radii,
  shadows,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { Text } from '../Text';
import { TextButton } from '../TextButton';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;
// Keeps the toast above a screen's pinned button or the tab bar.
const BOTTOM_OFFSET = sizes.button + spacing.section;

const ToastContext = createContext(null);

function Toast({ message, isError, action, onHide }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const Icon = isError ? CircleAlert : CircleCheck;

  function handleAction() {
    onHide();
    action.onPress();
  }

  return (
    <View
      role="status"
      style={[
        styles.toast,
        { marginBottom: insets.bottom + BOTTOM_OFFSET },
        !action && styles.inert,
      ]}
    >
      <Icon
        size={sizes.icon}
        color={isError ? colors.danger : colors.success}
      />
      <Text variant="bodyStrong" style={styles.message}>
        {message}
      </Text>
      {action ? (
        <TextButton label={action.label} onPress={handleAction} />
      ) : null}
    </View>
  );
}

export function ToastProvider({ children }) {
  const styles = useStyles();
  const [toast, setToast] = useState(null);
  const showToast = useCallback(
    (message, options) => setToast({ message, ...options }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs =
      toast.isError || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {/* It stays mounted, since it misses a keyboard that opened before it. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[StyleSheet.absoluteFill, styles.layer]}
      >
        <HeroTheme>
          {toast ? <Toast {...toast} onHide={() => setToast(null)} /> : null}
        </HeroTheme>
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

/** Returns `showToast(message, {isError?, action?: {label, onPress}})`. */
export function useToast() {
  return use(ToastContext);
}

const useStyles = createThemedStyles(colors => ({
  layer: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  toast: {
    marginHorizontal: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.hero,
    boxShadow: shadows.overlay,
  },
  inert: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.gutter },
}));
