import { useIsFocused } from '@react-navigation/native';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing, useTheme } from '../theme';

/** Returns the padding and keyboard props of a screen's ScrollView, FlatList or SectionList. */
export function useScrollProps() {
  const insets = useSafeAreaInsets();
  return {
    keyboardDismissMode: 'interactive',
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      gap: spacing.gap,
      paddingHorizontal: spacing.gutter,
      paddingBottom: insets.bottom + spacing.gutter,
    },
  };
}

export function ScreenFooter({ style, children }) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.gutter);
  return (
    <View style={[styles.footer, { paddingBottom }, style]}>{children}</View>
  );
}

/**
 * The frame of a screen that brings its own list or scroll view. `footer`
 * holds the main action, pinned above the home indicator and the keyboard.
 */
export function ScreenFrame({
  header,
  footer,
  hasDarkHeader = false,
  children,
}) {
  const { isDark } = useTheme();
  const styles = useStyles();
  const isFocused = useIsFocused();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isFocused ? (
        <StatusBar
          barStyle={isDark || hasDarkHeader ? 'light-content' : 'dark-content'}
        />
      ) : null}
      {header}
      <View style={styles.body}>{children}</View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </KeyboardAvoidingView>
  );
}

/** A ScreenFrame whose children scroll, with the page gutter and a gap between them. */
export function Screen({ header, footer, children, ...scrollViewProps }) {
  const scrollProps = useScrollProps();

  return (
    <ScreenFrame header={header} footer={footer}>
      <ScrollView {...scrollProps} {...scrollViewProps}>
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: {
    gap: spacing.tight,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gap,
  },
}));
