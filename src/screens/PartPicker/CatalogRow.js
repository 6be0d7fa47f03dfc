import { View } from 'react-native';

import { Divider } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { createThemedStyles, radii, spacing } from '../../theme';

/** A brand or model in a virtualized list. Consecutive rows join into one card. */
export function CatalogRow({ monogram, isFirst, isLast, ...rowProps }) {
  const styles = useStyles();

  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      <ListRow
        leading={
          monogram ? (
            <View aria-hidden style={styles.monogram}>
              <Text variant="subheading" allowFontScaling={false}>
                {monogram}
              </Text>
            </View>
          ) : null
        }
        {...rowProps}
      />
      {isLast ? null : <Divider />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { paddingHorizontal: spacing.gutter, backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  monogram: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
}));
