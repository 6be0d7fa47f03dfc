import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { t } from '../../i18n';
import {
  createThemedStyles,
  radii,
  shadows,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { IconButton } from '../IconButton';
import { TextInput } from './TextInput';

const MAX_QUERY_LENGTH = 120;

export function SearchField({
  label,
  value,
  onChangeText,
  trailing,
  ...inputProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <Search size={sizes.icon} color={colors.textMuted} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        variant="reading"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
        {...inputProps}
      />
      {value ? (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          color="textMuted"
          background={null}
          onPress={() => onChangeText('')}
        />
      ) : null}
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.tight,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  input: { flex: 1, minHeight: 52, marginLeft: spacing.gap },
}));
