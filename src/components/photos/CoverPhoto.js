import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useBikePhotos } from '../../data/photos/useBikePhotos';
import { useTheme } from '../../theme';
import { Photo } from './Photo';

/** Darkens the top for a header, and fades the bottom into the hero. */
function HeroGradient() {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.hero} stopOpacity={0.7} />
            <Stop offset="0.35" stopColor={colors.hero} stopOpacity={0.4} />
            <Stop offset="0.6" stopColor={colors.hero} stopOpacity={0.05} />
            <Stop offset="0.8" stopColor={colors.hero} stopOpacity={0.2} />
            <Stop offset="0.99" stopColor={colors.hero} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** Fills its parent with the bike's cover photo, and renders nothing without one. */
export function CoverPhoto({ bike, isHero = false }) {
  const [cover] = useBikePhotos(bike);

  return cover ? (
    <Photo photo={cover}>{isHero ? <HeroGradient /> : null}</Photo>
  ) : null;
}
