import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { t } from '../../i18n';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { Text } from '../Text';

export function Callout({ children }) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.callout}>
      <View style={styles.heading}>
        <TriangleAlert size={sizes.iconSmall} color={colors.warning} />
        <Text variant="label" color="warning">
          {t('knowHow.article.warning')}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  callout: {
    gap: spacing.small,
    padding: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.warningTint,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
}));
