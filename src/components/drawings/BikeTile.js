import { StyleSheet, View } from 'react-native';

import { PAINTS, radii, useTheme } from '../../theme';
import { BikeDrawing } from './BikeDrawing';

function getPaint(bikeId) {
  return PAINTS[parseInt(bikeId.slice(-6), 16) % PAINTS.length];
}

/** The bike on a tinted backdrop, in a paint that follows from its id. `style` sets the size. */
export function BikeTile({ bike, style, children }) {
  const { isDark } = useTheme();
  const paint = getPaint(bike.id);

  return (
    <View
      style={[
        styles.tile,
        { backgroundColor: isDark ? paint.darkBackdrop : paint.lightBackdrop },
        style,
      ]}
    >
      <BikeDrawing
        bike={bike}
        frameColor={paint.frame}
        style={styles.drawing}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    overflow: 'hidden',
  },
  drawing: { height: '82%', maxWidth: '90%' },
});
