import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet, View } from 'react-native';

import { useUnits } from '../../data/hooks/records';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { t } from '../../i18n';
import { formatChange } from '../../i18n/format';
import { spacing, useTheme } from '../../theme';
import { Figure } from '../Figure';
import { Text } from '../Text';

/** Shows a change from `diffSetups` as old → new, in the rider's units. */
export function ValueChange({ change }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { from, to, symbol } = formatChange(change, useUnits());
  const newFigure = (
    <Figure
      value={to}
      suffix={symbol}
      variant={
        typeof change.newValue === 'string' ? 'captionStrong' : 'numericSmall'
      }
    />
  );

  if (change.oldValue === null) {
    return newFigure;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.changeFromTo', {
        from,
        to: `${to} ${symbol}`.trim(),
      })}
      style={[styles.change, isLargeText && styles.wrapping]}
    >
      <Text variant="caption" color="textMuted">
        {from}
      </Text>
      <ArrowRight size={13} color={colors.textMuted} />
      {newFigure}
    </View>
  );
}

const styles = StyleSheet.create({
  change: { flexDirection: 'row', alignItems: 'center', gap: spacing.tight },
  wrapping: { maxWidth: '100%', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
