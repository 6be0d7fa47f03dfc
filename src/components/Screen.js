import { useIsFocused } from '@react-navigation/native';
import { useImperativeHandle, useRef, useState } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing, useTheme } from '../theme';
import { useRevealFocusedInput } from './form/useRevealFocusedInput';
import { useToastClearance } from './overlays/ToastProvider';

function useFooterPadding() {
  return Math.max(useSafeAreaInsets().bottom, spacing.gutter);
}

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

export function ScreenFooter({ children }) {
  const styles = useStyles();
  const paddingBottom = useFooterPadding();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);
  useToastClearance(isFocused ? height : 0);

  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom }]}
    >
      {children}
    </View>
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
  const footerPadding = useFooterPadding();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so the footer's room for it can go under too.
      keyboardVerticalOffset={footer ? spacing.gap - footerPadding : 0}
      style={styles.screen}
    >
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
export function Screen({ ref, header, footer, children, ...scrollViewProps }) {
  const scrollRef = useRef(null);
  const scrollProps = useScrollProps();
  const revealProps = useRevealFocusedInput(scrollRef);
  useImperativeHandle(ref, () => scrollRef.current);

  return (
    <ScreenFrame header={header} footer={footer}>
      <ScrollView
        ref={scrollRef}
        {...scrollProps}
        {...revealProps}
        {...scrollViewProps}
      >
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
