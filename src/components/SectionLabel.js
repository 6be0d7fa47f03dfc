import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';

/** The small capitals above a group of cards. */
export function SectionLabel({ label }) {
  return (
    <Text role="heading" variant="label" color="textMuted" style={styles.label}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.small, marginHorizontal: spacing.tight },
});
