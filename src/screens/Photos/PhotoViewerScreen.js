import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { Photo, UnavailablePhoto } from '../../components/photos/Photo';
import { PhotoPager } from '../../components/photos/PhotoPager';
import { ScreenFrame } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { t } from '../../i18n';
import { createThemedStyles, HeroTheme, spacing } from '../../theme';
import { ZoomableView } from './ZoomableView';

/** Shows the route's `photos` full screen, starting at `initialIndex`. */
export function PhotoViewerScreen({ route }) {
  const { photos, initialIndex } = route.params;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const pagerRef = useRef(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  const count = photos.length;

  const showPhoto = index => pagerRef.current.scrollToIndex({ index });

  function renderPhoto(photo, index) {
    return (
      <ZoomableView
        width={width}
        isZoomed={isZoomed}
        onZoomChange={setIsZoomed}
      >
        <View
          accessible
          role="img"
          aria-label={t('photos.photo', { number: index + 1, count })}
          style={styles.page}
        >
          <Photo
            photo={photo}
            resizeMode="contain"
            fallback={<UnavailablePhoto />}
          />
        </View>
      </ZoomableView>
    );
  }

  return (
    <ScreenFrame hasDarkHeader>
      <View style={[styles.viewer, { paddingBottom: insets.bottom }]}>
        <HeroTheme>
          <ScreenHeader
            isModal
            title={t('photos.position', { number: currentIndex + 1, count })}
          />
          <PhotoPager
            ref={pagerRef}
            photos={photos}
            pageWidth={width}
            initialIndex={initialIndex}
            isScrollEnabled={!isZoomed}
            renderPhoto={renderPhoto}
            onIndexChange={setCurrentIndex}
          />
          {count > 1 ? (
            <View style={styles.arrows}>
              <IconButton
                icon={ChevronLeft}
                label={t('photos.previous')}
                isDisabled={isZoomed || currentIndex === 0}
                onPress={() => showPhoto(currentIndex - 1)}
              />
              <IconButton
                icon={ChevronRight}
                label={t('photos.next')}
                isDisabled={isZoomed || currentIndex === count - 1}
                onPress={() => showPhoto(currentIndex + 1)}
              />
            </View>
          ) : null}
        </HeroTheme>
      </View>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  viewer: { flex: 1, backgroundColor: colors.hero },
  page: { flex: 1 },
  arrows: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.section,
    padding: spacing.gap,
  },
}));
