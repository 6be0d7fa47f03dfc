import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../theme';
import { Card } from './Card';

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** Stacks its children with a divider between each pair. */
export function DividedList({ children }) {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 ? <Divider /> : null}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** A card of divided rows. */
export function ListCard({ children }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  divider: { height: 1, backgroundColor: colors.border },
  card: { paddingVertical: spacing.hair },
}));
