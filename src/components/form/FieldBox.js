import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';

/** The background of a text field that is not a row of a ListCard. */
export function FieldBox({ children }) {
  const styles = useStyles();
  return <View style={styles.box}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  box: {
    marginVertical: spacing.tight,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
}));
