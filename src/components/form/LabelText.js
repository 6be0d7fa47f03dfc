import Info from 'lucide-react-native/icons/info';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, useTheme } from '../../theme';
import { Text } from '../Text';

const ICON_SIZE = 13;
// Below this width, the icon would break "Compression" beside a stepper.
const MIN_WIDTH_WITH_ICON = 340;

/** A field's label. `isLink` adds the mark of a label that opens an explanation. */
export function LabelText({ label, isLink, ...textProps }) {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const hasIcon = isLink && width / fontScale >= MIN_WIDTH_WITH_ICON;

  return (
    <View style={styles.row}>
      <Text variant="bodyStrong" style={styles.label} {...textProps}>
        {label}
      </Text>
      {hasIcon ? (
        <Info size={ICON_SIZE} color={colors.control} style={styles.icon} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.tight },
  label: { flexShrink: 1 },
  icon: { flexShrink: 0 },
});
