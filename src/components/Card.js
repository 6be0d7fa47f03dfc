import { View } from 'react-native';

import {
  createThemedStyles,
  HeroTheme,
  radii,
  shadows,
  spacing,
} from '../theme';

export function Card({ style, ...viewProps }) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

/** The one dark card of a screen. Its children use the hero palette. */
export function HeroCard({ style, children, ...viewProps }) {
  const styles = useStyles();
  return (
    <View style={[styles.hero, style]} {...viewProps}>
      <HeroTheme>{children}</HeroTheme>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.gap,
    padding: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  hero: {
    gap: spacing.gap,
    padding: spacing.large,
    borderRadius: radii.hero,
    backgroundColor: colors.hero,
    overflow: 'hidden',
  },
}));
