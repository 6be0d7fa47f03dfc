import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { t } from '../../i18n';
import { describeBike } from '../../i18n/format';
import { getOwnerName } from '../../i18n/formatListing';
import { createThemedStyles, radii, spacing } from '../../theme';
import { HeroCard } from '../Card';
import { BikeScene } from '../drawings/BikeScene';
import { Photo, UnavailablePhoto } from '../photos/Photo';
import { PhotoPager } from '../photos/PhotoPager';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

function Gallery({ photos }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const pageWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const [currentIndex, setCurrentIndex] = useState(0);

  const count = photos.length;

  function renderPhoto(photo, index) {
    return (
      <Touchable
        aria-label={t('photos.photo', { number: index + 1, count })}
        onPress={() =>
          navigation.navigate('PhotoViewer', { photos, initialIndex: index })
        }
        style={styles.photo}
      >
        <Photo photo={photo} fallback={<UnavailablePhoto />} />
      </Touchable>
    );
  }

  return (
    <View style={styles.gallery}>
      <PhotoPager
        photos={photos}
        pageWidth={pageWidth}
        renderPhoto={renderPhoto}
        onIndexChange={setCurrentIndex}
      />
      {count > 1 ? (
        <View aria-hidden style={styles.position}>
          <Text variant="captionStrong">
            {t('photos.position', { number: currentIndex + 1, count })}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

function Owner({ name }) {
  const styles = useStyles();
  const [initial] = name.toUpperCase();

  return (
    <View style={styles.owner}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="captionStrong" maxFontSizeMultiplier={1}>
          {initial}
        </Text>
      </View>
      <Text variant="captionStrong" style={styles.ownerName}>
        {t('explore.listing.sharedBy', { name })}
      </Text>
    </View>
  );
}

export function ListingHero({ listing }) {
  const { bike, setup, photos } = listing;

  return (
    <HeroCard>
      {photos.length > 0 ? (
        <Gallery key={photos.length} photos={photos} />
      ) : (
        <BikeScene bike={bike} condition={setup?.condition} height={200} />
      )}
      <View>
        <Text role="heading" variant="heading">
          {bike.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {describeBike(bike)}
        </Text>
      </View>
      <Owner name={getOwnerName(listing)} />
    </HeroCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  gallery: {
    marginHorizontal: -spacing.large,
    marginTop: -spacing.large,
    marginBottom: spacing.tight,
  },
  photo: { aspectRatio: 3 / 2, backgroundColor: colors.surface },
  position: {
    position: 'absolute',
    right: spacing.medium,
    bottom: spacing.medium,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tight,
    borderRadius: radii.pill,
    backgroundColor: colors.hero,
    pointerEvents: 'none',
  },
  owner: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  avatar: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  ownerName: { flex: 1 },
}));
