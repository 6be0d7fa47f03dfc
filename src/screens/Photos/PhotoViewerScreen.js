import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Photo, UnavailablePhoto } from '../../components/photos/Photo';
import { PhotoPager } from '../../components/photos/PhotoPager';
import { ScreenFrame } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { t } from '../../i18n';
import { createThemedStyles, HeroTheme, sizes } from '../../theme';
import { ZoomableView } from './ZoomableView';

/** Shows the route's `photos` full screen, starting at `initialIndex`. */
export function PhotoViewerScreen({ route }) {
  const { photos, initialIndex } = route.params;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  const count = photos.length;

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
      <View
        style={[styles.viewer, { paddingBottom: insets.bottom + sizes.button }]}
      >
        <HeroTheme>
          <ScreenHeader
            isModal
            title={t('photos.position', { number: currentIndex + 1, count })}
          />
          <PhotoPager
            photos={photos}
            pageWidth={width}
            initialIndex={initialIndex}
            isScrollEnabled={!isZoomed}
            renderPhoto={renderPhoto}
            onIndexChange={setCurrentIndex}
          />
        </HeroTheme>
      </View>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  viewer: { flex: 1, backgroundColor: colors.hero },
  page: { flex: 1 },
}));
