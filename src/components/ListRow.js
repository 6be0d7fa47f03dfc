import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { sizes, spacing, useTheme } from '../theme';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row of a ListCard. With `onPress` it is a button, and shows a chevron unless
 * `trailing` is given. Large text drops the icon and moves a wide `trailing` below.
 */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  subtitleColor = 'textMuted',
  trailing,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isPressable = Boolean(touchableProps.onPress);
  const Container = isPressable ? Touchable : View;
  const chevron = isPressable ? (
    <ChevronRight size={sizes.icon} color={colors.textMuted} />
  ) : null;

  return (
    <Container
      style={[styles.row, isLargeText && styles.wrappingRow]}
      {...touchableProps}
    >
      {icon && !isLargeText ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={[styles.text, isLargeText && styles.wideText]}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingVertical: spacing.medium,
  },
  text: { flex: 1, gap: spacing.hair },
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  wideText: { minWidth: '65%' },
});
