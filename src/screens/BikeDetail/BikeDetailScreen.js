import noop from 'lodash/noop';
import { useEffect, useMemo } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedRef,
  useScrollOffset,
} from 'react-native-reanimated';

import { SuggestionChangeNotice } from '../../components/factory/SuggestionChangeNotice';
import { FeedbackPrompt } from '../../components/feedback/FeedbackPrompt';
import { RejectedRecordNotice } from '../../components/RejectedRecordNotice';
import {
  ScreenFooter,
  ScreenFrame,
  useScrollProps,
} from '../../components/Screen';
import { SyncBanner } from '../../components/SyncBanner';
import { useSetupLimits } from '../../data/hooks/catalog';
import { useActiveSetup, useRecords } from '../../data/hooks/records';
import { useDataStore } from '../../data/RiderProvider';
import { planConditionSwitches } from '../../domain/setupVersions';
import { withBike } from '../../navigation/withBike';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { ActiveSetupCard } from './ActiveSetupCard';
import { BikeMenu } from './BikeMenu';
import { ConditionButton } from './ConditionButton';
import { ConditionFooter } from './ConditionFooter';
import { ConditionProvider } from './ConditionProvider';
import { PinnedHeader } from './PinnedHeader';
import { OverscrollSky, WeatherScene } from './WeatherScene';

/** Lists the conditions that have a button: the other one, and the active one if it needs an update. */
function listSwitchConditions(activeSetup, plans) {
  return Object.keys(plans).filter(
    condition => condition !== activeSetup.condition || plans[condition],
  );
}

function BikeDetail({ bike }) {
  const styles = useStyles();
  const dataStore = useDataStore();
  const activeSetup = useActiveSetup(bike);
  const setups = useRecords('setup', bike.id);
  const limits = useSetupLimits(bike);
  const { contentContainerStyle } = useScrollProps();
  const scrollViewRef = useAnimatedRef();
  const scrollOffset = useScrollOffset(scrollViewRef);
  const plans = useMemo(
    () =>
      activeSetup ? planConditionSwitches(activeSetup, setups, limits) : {},
    [activeSetup, setups, limits],
  );

  useEffect(() => {
    // The preference only orders the Garage, so a failed write needs no message.
    dataStore.setPreference('lastOpenedBikeId', bike.id).catch(noop);
  }, [dataStore, bike.id]);

  return (
    <ScreenFrame
      hasDarkHeader
      header={<PinnedHeader bike={bike} scrollOffset={scrollOffset} />}
    >
      <ConditionProvider activeSetup={activeSetup}>
        <OverscrollSky />
        <Animated.ScrollView
          ref={scrollViewRef}
          contentContainerStyle={styles.page}
        >
          <WeatherScene bike={bike} />
          <View style={[contentContainerStyle, styles.content]}>
            <SyncBanner />
            <RejectedRecordNotice recordId={bike.id} />
            <RejectedRecordNotice recordId={bike.activeSetupId} />
            <SuggestionChangeNotice bike={bike} />
            {activeSetup ? (
              <ActiveSetupCard
                bike={bike}
                activeSetup={activeSetup}
                plans={plans}
              />
            ) : null}
            <FeedbackPrompt bike={bike} />
            <BikeMenu
              bike={bike}
              activeSetup={activeSetup}
              setupCount={setups.length}
            />
          </View>
        </Animated.ScrollView>
        {listSwitchConditions(activeSetup, plans).map(condition => (
          <ConditionFooter key={condition} condition={condition}>
            <ScreenFooter>
              <ConditionButton
                bike={bike}
                activeSetup={activeSetup}
                plan={plans[condition]}
              />
            </ScreenFooter>
          </ConditionFooter>
        ))}
      </ConditionProvider>
    </ScreenFrame>
  );
}

export const BikeDetailScreen = withBike(BikeDetail);

const useStyles = createThemedStyles(colors => ({
  // The padding lets the last row scroll clear of a ConditionFooter.
  page: {
    paddingBottom: sizes.button + spacing.gap,
    backgroundColor: colors.background,
  },
  content: { paddingHorizontal: spacing.medium },
}));
