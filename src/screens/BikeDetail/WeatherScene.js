import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BikeDrawing } from '../../components/drawings/BikeDrawing';
import { Landscape } from '../../components/drawings/Landscape';
import { CoverPhoto } from '../../components/photos/CoverPhoto';
import { SKY_COLORS, spacing } from '../../theme';
import { Rain } from './Rain';

const SCENE_HEIGHT = 202;
const CARD_OVERLAP = 24;
const OVERSCROLL_HEIGHT = 600;

function WetLayer({ wetOpacity, children }) {
  const fadeStyle = useAnimatedStyle(() => ({ opacity: wetOpacity.get() }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      {children}
    </Animated.View>
  );
}

function Backdrop({ condition }) {
  return (
    <>
      <View
        style={[
          styles.overscroll,
          { backgroundColor: SKY_COLORS[condition].top },
        ]}
      />
      <Landscape condition={condition} />
    </>
  );
}

/** The bike in dry and wet weather. The shared value `wetOpacity` crossfades them without a render. */
export const WeatherScene = memo(function WeatherScene({ bike, wetOpacity }) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.scene, { height: insets.top + SCENE_HEIGHT }]}>
      <Backdrop condition="dry" />
      <WetLayer wetOpacity={wetOpacity}>
        <Backdrop condition="wet" />
      </WetLayer>
      <BikeDrawing bike={bike} style={styles.bike} />
      <CoverPhoto bike={bike} isHero />
      <WetLayer wetOpacity={wetOpacity}>
        <Rain />
      </WetLayer>
    </View>
  );
});

const styles = StyleSheet.create({
  scene: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: SKY_COLORS.dry.top,
    marginBottom: -CARD_OVERLAP,
    paddingBottom: CARD_OVERLAP + spacing.small,
  },
  // Continues the sky when iOS bounces the page, which keeps the white header legible.
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    width: '100%',
    height: OVERSCROLL_HEIGHT,
  },
  bike: { height: 122 },
});
