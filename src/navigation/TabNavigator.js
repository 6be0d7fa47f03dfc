import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import Compass from 'lucide-react-native/icons/compass';

import { useDueTaskCount } from '../data/TaskProgressProvider';
import { t } from '../i18n';
import { ExploreScreen } from '../screens/Explore/ExploreScreen';
import { GarageScreen } from '../screens/Garage/GarageScreen';
import { KnowHowScreen } from '../screens/KnowHow/KnowHowScreen';
import {
  GuestExploreScreen,
  GuestGarageScreen,
} from '../screens/SignIn/guestScreens';
import { HeroTheme } from '../theme';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

function renderTabBar(props) {
  return (
    <HeroTheme>
      <TabBar {...props} />
    </HeroTheme>
  );
}

function Tabs({ garageScreen, exploreScreen, dueTaskCount }) {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tab.Screen
        name="Garage"
        component={garageScreen}
        options={{
          title: t('common.tabs.garage'),
          tabBarIcon: Bike,
          tabBarBadge: dueTaskCount,
        }}
      />
      <Tab.Screen
        name="Explore"
        component={exploreScreen}
        options={{ title: t('common.tabs.explore'), tabBarIcon: Compass }}
      />
      <Tab.Screen
        name="KnowHow"
        component={KnowHowScreen}
        options={{ title: t('common.tabs.knowHow'), tabBarIcon: BookOpen }}
      />
    </Tab.Navigator>
  );
}

export function RiderTabs() {
  const dueTaskCount = useDueTaskCount();
  return (
    <Tabs
      garageScreen={GarageScreen}
      exploreScreen={ExploreScreen}
      dueTaskCount={dueTaskCount}
    />
  );
}

export function GuestTabs() {
  return (
    <Tabs garageScreen={GuestGarageScreen} exploreScreen={GuestExploreScreen} />
  );
}
