import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { HeroCard } from '../../components/Card';
import { BikeDrawing } from '../../components/drawings/BikeDrawing';
import { Landscape } from '../../components/drawings/Landscape';
import { radii, spacing } from '../../theme';

/** Draws the bike that the form describes, and does not redraw while the rider types. */
export const BikePreview = memo(function BikePreview({
  type,
  shockSpringType,
}) {
  return (
    <HeroCard style={styles.card}>
      <Landscape />
      <BikeDrawing bike={{ type, shockSpringType }} style={styles.drawing} />
    </HeroCard>
  );
});

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    padding: spacing.gap,
    borderRadius: radii.card,
  },
  drawing: { height: 116 },
});
