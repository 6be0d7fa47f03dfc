import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { BikeTile } from '../../components/drawings/BikeTile';
import { NextTaskLabel } from '../../components/maintenance/NextTaskLabel';
import { CoverPhoto } from '../../components/photos/CoverPhoto';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { describeBike } from '../../i18n/format';
import { spacing } from '../../theme';

export function BikeRow({ bike, onPress }) {
  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        <BikeTile bike={bike} style={styles.tile}>
          <CoverPhoto bike={bike} />
        </BikeTile>
        <View style={styles.text}>
          <Text variant="subheading" numberOfLines={2}>
            {bike.name}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {describeBike({ ...bike, year: null })}
          </Text>
          <NextTaskLabel bike={bike} />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: spacing.gap,
  },
  tile: { width: 112, height: 78 },
  text: { flex: 1, gap: spacing.hair },
});
