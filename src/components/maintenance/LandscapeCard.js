import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { HeroCard } from '../Card';
import { Landscape } from '../drawings/Landscape';

/** A hero that opens with a strip of mountains, which holds `badge`. */
export function LandscapeCard({ badge, children }) {
  return (
    <HeroCard>
      <View style={styles.landscape}>
        <Landscape />
        {badge}
      </View>
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  landscape: {
    minHeight: 112,
    alignItems: 'flex-start',
    margin: -spacing.large,
    padding: spacing.gutter,
  },
});
