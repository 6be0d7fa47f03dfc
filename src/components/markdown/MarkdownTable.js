import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { ListCard } from '../List';
import { Text } from '../Text';
import { InlineTokens } from './InlineTokens';

function TableRow({ cells, isHeader = false }) {
  function getVariant(columnIndex) {
    if (isHeader) {
      return 'label';
    }
    return columnIndex === 0 ? 'bodyStrong' : 'body';
  }

  return (
    <View role="row" style={styles.row}>
      {cells.map((cell, columnIndex) => (
        <Text
          key={columnIndex}
          role={isHeader ? 'columnheader' : 'cell'}
          variant={getVariant(columnIndex)}
          color={isHeader ? 'textMuted' : 'text'}
          align={cell.align ?? undefined}
          maxFontSizeMultiplier={1.4}
          style={styles.cell}
        >
          <InlineTokens tokens={cell.tokens} />
        </Text>
      ))}
    </View>
  );
}

export function MarkdownTable({ header, rows }) {
  return (
    <View role="table">
      <ListCard>
        <TableRow isHeader cells={header} />
        {rows.map((cells, index) => (
          <TableRow key={index} cells={cells} />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.gap,
    paddingVertical: spacing.medium,
  },
  cell: { flex: 1 },
});
