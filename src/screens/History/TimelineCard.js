import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';

/** A card with one ListRow, and its details as children. */
export function TimelineCard({ children, ...rowProps }) {
  return (
    <Card style={styles.card}>
      <ListRow {...rowProps} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0, paddingHorizontal: 14 },
});
