import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BikeDrawing } from '../../components/drawings/BikeDrawing';
import { Landscape } from '../../components/drawings/Landscape';
import { CoverPhoto } from '../../components/photos/CoverPhoto';
import { useBikePhotos } from '../../data/photos/useBikePhotos';
import { SKY_COLORS, spacing } from '../../theme';
import { useWetProgress } from './ConditionProvider';
import { Rain } from './Rain';

const SCENE_HEIGHT = 202;
const CARD_OVERLAP = 24;

function WetLayer({ children }) {
  const wetProgress = useWetProgress();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: wetProgress.get() }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      {children}
    </Animated.View>
  );
}

/** Lies behind the page and continues the sky when iOS bounces it, which keeps the white header legible. */
export function OverscrollSky() {
  return (
    <View style={styles.drySky}>
      <WetLayer>
        <View style={styles.wetSky} />
      </WetLayer>
    </View>
  );
}

/** The bike in dry and wet weather, which the Dry/Wet toggle crossfades. */
export function WeatherScene({ bike }) {
  const insets = useSafeAreaInsets();
  const photos = useBikePhotos(bike);

  return (
    <View style={[styles.scene, { height: insets.top + SCENE_HEIGHT }]}>
      <Landscape condition="dry" />
      <WetLayer>
        <Landscape condition="wet" />
      </WetLayer>
      <BikeDrawing bike={bike} style={styles.bike} />
      <CoverPhoto bike={bike} isHero />
      <WetLayer>
        <Rain isOverPhoto={photos.length > 0} />
      </WetLayer>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginBottom: -CARD_OVERLAP,
    paddingBottom: CARD_OVERLAP + spacing.small,
  },
  drySky: {
    position: 'absolute',
    width: '100%',
    height: '50%',
    backgroundColor: SKY_COLORS.dry.top,
  },
  wetSky: { flex: 1, backgroundColor: SKY_COLORS.wet.top },
  bike: { height: 122 },
});
