import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { BikeTile } from '../../components/drawings/BikeTile';
import { ConditionBadge } from '../../components/explore/ConditionBadge';
import { Photo } from '../../components/photos/Photo';
import { KeyFigures } from '../../components/setup/KeyFigures';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useUnits } from '../../data/hooks/records';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { t } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import {
  describePart,
  getListingTitle,
  getOwnerName,
  getPartName,
} from '../../i18n/formatListing';
import { spacing } from '../../theme';

function ListingPicture({ listing: { bike, setup, photos, isOwn } }) {
  const [cover] = photos;

  return (
    <BikeTile bike={bike} style={cover ? styles.photo : styles.drawing}>
      {cover ? <Photo photo={cover} isThumbnail /> : null}
      <View style={styles.badges}>
        {isOwn ? <Badge tone="success" label={t('explore.ownBike')} /> : null}
        {setup?.condition === 'wet' ? <ConditionBadge condition="wet" /> : null}
      </View>
    </BikeTile>
  );
}

export const ListingCard = memo(function ListingCard({ listing }) {
  const navigation = useNavigation();
  const units = useUnits();
  const isInline = !useIsLargeText();
  const { bike, setup } = listing;

  return (
    <Touchable
      onPress={() => navigation.navigate('Listing', { bikeId: bike.id })}
    >
      <Card style={styles.card}>
        <ListingPicture listing={listing} />
        <View style={styles.content}>
          <View>
            <View style={isInline && styles.titleRow}>
              <Text variant="subheading" style={isInline && styles.title}>
                {getListingTitle(listing)}
              </Text>
              <Text
                variant="caption"
                color="textMuted"
                numberOfLines={1}
                style={isInline && styles.owner}
              >
                {getOwnerName(listing)}
              </Text>
            </View>
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {joinDetails(
                describePart(bike, 'fork', units),
                getPartName(bike, 'shock'),
              )}
            </Text>
          </View>
          {setup ? (
            <KeyFigures bike={bike} setup={setup} />
          ) : (
            <Text color="textMuted">{t('explore.noSetup')}</Text>
          )}
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 6 },
  drawing: { height: 146 },
  photo: { aspectRatio: 16 / 10 },
  badges: {
    position: 'absolute',
    top: spacing.small,
    left: spacing.small,
    flexDirection: 'row',
    gap: spacing.tight,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.small,
  },
  title: { flex: 1 },
  owner: { maxWidth: '36%' },
  content: { gap: spacing.gap, padding: spacing.gap },
});
