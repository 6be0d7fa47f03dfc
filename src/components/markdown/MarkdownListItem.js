import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, radii, spacing, typography } from '../../theme';
import { Text } from '../Text';

/** A numbered step, or a bullet point when `number` is null. */
export function MarkdownListItem({ number, children }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const lineHeight = typography.reading.lineHeight * fontScale;

  return (
    <View role="listitem" style={styles.item}>
      {number === null ? (
        <View style={[styles.marker, { height: lineHeight }]}>
          <View style={styles.bullet} />
        </View>
      ) : (
        <View
          style={[
            styles.marker,
            styles.step,
            { height: lineHeight, width: lineHeight },
          ]}
        >
          <Text variant="captionStrong" color="onAccent">
            {number}
          </Text>
        </View>
      )}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  item: { flexDirection: 'row', gap: spacing.medium },
  marker: { alignItems: 'center', justifyContent: 'center' },
  step: { borderRadius: radii.pill, backgroundColor: colors.accent },
  bullet: {
    width: 6,
    height: 6,
    marginLeft: spacing.tight,
    borderRadius: radii.pill,
    backgroundColor: colors.accentText,
  },
  content: { flex: 1, justifyContent: 'center', gap: spacing.small },
}));
