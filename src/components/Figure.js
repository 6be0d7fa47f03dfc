import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';

/** A heavy number with its small unit on the same baseline. */
export const Figure = memo(function Figure({
  value,
  suffix,
  variant = 'numericSmall',
  color = 'text',
  suffixColor = 'textMuted',
}) {
  return (
    <View style={styles.figure}>
      <Text variant={variant} color={color}>
        {value}
      </Text>
      {suffix ? (
        <Text
          variant={variant === 'numericLarge' ? 'subheading' : 'caption'}
          color={suffixColor}
        >
          {suffix}
        </Text>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.tight,
  },
});
