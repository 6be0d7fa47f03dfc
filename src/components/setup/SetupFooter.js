import { View } from 'react-native';

import { describeClickOrigins } from '../../i18n/format';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { Text } from '../Text';

/** The last row of a setup card: `children` above where the clicks count from, and `action` beside them. */
export function SetupFooter({ setup, action, children }) {
  const styles = useStyles();

  return (
    <View style={styles.footer}>
      <View style={styles.captions}>
        {children}
        <Text variant="caption" color="textMuted">
          {describeClickOrigins(setup)}
        </Text>
      </View>
      {action}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  footer: {
    minHeight: sizes.touchTarget + spacing.tight,
    marginTop: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  captions: { flex: 1, paddingVertical: spacing.tight },
}));
