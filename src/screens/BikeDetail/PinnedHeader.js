import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { t } from '../../i18n';
import { createThemedStyles, HeroTheme } from '../../theme';

const FADE_DISTANCE = 56;

/** Floats over the scene, and turns solid as the shared value `scrollOffset` grows. */
export function PinnedHeader({ bike, scrollOffset }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [0, FADE_DISTANCE],
      [0, 1],
      'clamp',
    ),
  }));

  return (
    <View style={styles.header}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.background, fadeStyle]}
      />
      <HeroTheme>
        <ScreenHeader
          title={bike.name}
          action={
            <IconButton
              icon={Pencil}
              label={t('bikeDetail.editBike')}
              onPress={() =>
                navigation.navigate('BikeForm', { bikeId: bike.id })
              }
            />
          }
        />
      </HeroTheme>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  background: { backgroundColor: colors.hero },
}));
