import omit from 'lodash/omit';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useId,
  useState,
} from 'react';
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
// Keeps the toast above the tab bar.
const MIN_BOTTOM_OFFSET = sizes.button + spacing.section;

const ToastContext = createContext(null);
const SetClearancesContext = createContext(null);

function Toast({ message, isError, action, onHide }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const Icon = isError ? CircleAlert : CircleCheck;

  function handleAction() {
    onHide();
    action.onPress();
  }

  return (
    <View role="status" style={[styles.toast, !action && styles.inert]}>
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

function ToastLayer({ clearances, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomOffset = Math.max(
    insets.bottom + MIN_BOTTOM_OFFSET,
    ...clearances.map(height => height + spacing.gap),
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        StyleSheet.absoluteFill,
        styles.layer,
        { paddingTop: insets.top },
      ]}
    >
      <HeroTheme>{children}</HeroTheme>
      <View style={[styles.spacer, { height: bottomOffset }]} />
    </KeyboardAvoidingView>
  );
}

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [clearancesById, setClearancesById] = useState({});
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
      <SetClearancesContext value={setClearancesById}>
        {children}
      </SetClearancesContext>
      {/* It stays mounted, since it misses a keyboard that opened before it. */}
      <ToastLayer clearances={Object.values(clearancesById)}>
        {toast ? <Toast {...toast} onHide={() => setToast(null)} /> : null}
      </ToastLayer>
    </ToastContext>
  );
}

/** Returns `showToast(message, {isError?, action?: {label, onPress}})`. */
export function useToast() {
  return use(ToastContext);
}

/** Keeps toasts out of the bottom `height` points of the screen while the calling component is mounted. */
export function useToastClearance(height) {
  const setClearancesById = use(SetClearancesContext);
  const id = useId();

  useEffect(() => {
    setClearancesById(current => ({ ...current, [id]: height }));
    return () => setClearancesById(current => omit(current, id));
  }, [setClearancesById, id, height]);
}

const useStyles = createThemedStyles(colors => ({
  layer: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  // It shrinks to keep the toast on screen over a full-height sheet.
  spacer: { flexShrink: 1, pointerEvents: 'none' },
  toast: {
    marginHorizontal: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.overlay,
  },
  inert: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.gutter },
}));
