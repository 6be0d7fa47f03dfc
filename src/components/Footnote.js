import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';

/** A caption below a card. */
export function Footnote({ children }) {
  return (
    <Text variant="caption" color="textMuted" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: { marginHorizontal: spacing.tight },
});
