import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet, View } from 'react-native';

import { HeroCard } from '../../components/Card';
import { BikeTile } from '../../components/drawings/BikeTile';
import { Divider } from '../../components/List';
import { CoverPhoto } from '../../components/photos/CoverPhoto';
import { Photo } from '../../components/photos/Photo';
import { Text } from '../../components/Text';
import { useActiveSetup } from '../../data/hooks/records';
import { t } from '../../i18n';
import { getListingTitle } from '../../i18n/formatListing';
import { sizes, spacing, useTheme } from '../../theme';

const TILE_HEIGHT = 86;

function BikeColumn({ bike, name, children }) {
  return (
    <View style={styles.column}>
      <BikeTile bike={bike} style={styles.tile}>
        {children}
      </BikeTile>
      <Text variant="captionStrong" align="center" numberOfLines={2}>
        {name}
      </Text>
    </View>
  );
}

/** The shared bike beside the rider's `bike` that gets its setup. */
export function TransferSummary({ listing, bike }) {
  const { colors } = useTheme();
  const activeSetup = useActiveSetup(bike);
  const [cover] = listing.photos;

  return (
    <HeroCard>
      <View style={styles.row}>
        <BikeColumn bike={listing.bike} name={getListingTitle(listing)}>
          {cover ? <Photo photo={cover} isThumbnail /> : null}
        </BikeColumn>
        <View style={styles.arrow}>
          <ArrowRight size={sizes.icon} color={colors.onAccent} />
        </View>
        <BikeColumn bike={bike} name={bike.name}>
          <CoverPhoto bike={bike} />
        </BikeColumn>
      </View>
      <Divider />
      <Text variant="caption" color="textMuted">
        {activeSetup
          ? t('explore.try.intro', { name: activeSetup.name })
          : t('explore.try.introWithoutSetup')}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small },
  column: { flex: 1, gap: spacing.small },
  tile: { height: TILE_HEIGHT },
  arrow: { height: TILE_HEIGHT, justifyContent: 'center' },
});
