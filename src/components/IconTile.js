import { StyleSheet, View } from 'react-native';

import { radii, sizes, TONES, useTheme } from '../theme';

export function IconTile({ icon: Icon, tone = 'accent' }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon size={sizes.icon} color={colors[foreground]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
