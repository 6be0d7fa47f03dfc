import noop from 'lodash/noop';
import { memo, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

import { RejectedRecordNotice } from '../../components/RejectedRecordNotice';
import { ScreenFrame, useScrollProps } from '../../components/Screen';
import { SyncBanner } from '../../components/SyncBanner';
import { useSetupLimits } from '../../data/hooks/catalog';
import { useActiveSetup, useRecords } from '../../data/hooks/records';
import { useDataStore } from '../../data/RiderProvider';
import { planConditionSwitches } from '../../domain/setupVersions';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { withBike } from '../../navigation/withBike';
import { createThemedStyles, spacing } from '../../theme';
import { ActiveSetupCard } from './ActiveSetupCard';
import { BikeMenu } from './BikeMenu';
import { ConditionButton } from './ConditionButton';
import { PinnedHeader } from './PinnedHeader';
import { useSelectedCondition } from './useSelectedCondition';
import { OverscrollSky, WeatherScene } from './WeatherScene';

const SyncNotices = memo(function SyncNotices({ bike }) {
  return (
    <>
      <SyncBanner />
      <RejectedRecordNotice recordId={bike.id} />
      <RejectedRecordNotice recordId={bike.activeSetupId} />
    </>
  );
});

function BikeDetail({ bike }) {
  const styles = useStyles();
  const dataStore = useDataStore();
  const activeSetup = useActiveSetup(bike);
  const setups = useRecords('setup', bike.id);
  const limits = useSetupLimits(bike);
  const [condition, setCondition] = useSelectedCondition(activeSetup);
  const wetOpacity = useAnimatedNumber(condition === 'wet' ? 1 : 0);
  const { contentContainerStyle } = useScrollProps();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.y);
  });
  const plans = useMemo(
    () => activeSetup && planConditionSwitches(activeSetup, setups, limits),
    [activeSetup, setups, limits],
  );

  useEffect(() => {
    // The preference only orders the Garage, so a failed write needs no message.
    dataStore.setPreference('lastOpenedBikeId', bike.id).catch(noop);
  }, [dataStore, bike.id]);

  const plan = plans?.[condition];
  const canSwitch =
    activeSetup && (plan || condition !== activeSetup.condition);

  return (
    <ScreenFrame
      hasDarkHeader
      header={<PinnedHeader bike={bike} scrollOffset={scrollOffset} />}
      footer={
        canSwitch ? (
          <ConditionButton bike={bike} activeSetup={activeSetup} plan={plan} />
        ) : null
      }
    >
      <OverscrollSky wetOpacity={wetOpacity} />
      <Animated.ScrollView
        contentContainerStyle={styles.page}
        onScroll={handleScroll}
      >
        <WeatherScene bike={bike} wetOpacity={wetOpacity} />
        <View style={[contentContainerStyle, styles.content]}>
          <SyncNotices bike={bike} />
          {activeSetup ? (
            <ActiveSetupCard
              bike={bike}
              activeSetup={activeSetup}
              condition={condition}
              plan={plan}
              onConditionChange={setCondition}
            />
          ) : null}
          <BikeMenu
            bike={bike}
            activeSetup={activeSetup}
            setupCount={setups.length}
          />
        </View>
      </Animated.ScrollView>
    </ScreenFrame>
  );
}

export const BikeDetailScreen = withBike(BikeDetail);

const useStyles = createThemedStyles(colors => ({
  page: { backgroundColor: colors.background },
  content: { paddingHorizontal: spacing.medium },
}));
