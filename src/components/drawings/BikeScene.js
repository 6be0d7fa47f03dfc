import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { BikeDrawing } from './BikeDrawing';
import { Landscape } from './Landscape';

/** A bike in front of the landscape, bled to the top and side edges of a HeroCard. */
export function BikeScene({ bike, condition, height, children }) {
  return (
    <View style={[styles.scene, { height }]}>
      <Landscape condition={condition} />
      <BikeDrawing bike={bike} style={styles.bike} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: -spacing.large,
    marginTop: -spacing.large,
    marginBottom: -spacing.small,
    paddingBottom: spacing.gap,
  },
  bike: { height: 172, maxWidth: '88%' },
});
