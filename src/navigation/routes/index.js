import { BikeDetailScreen } from '../../screens/BikeDetail/BikeDetailScreen';
import { ProfileSetupScreen } from '../../screens/Profile/ProfileSetupScreen';
import { SignInScreen } from '../../screens/SignIn/SignInScreen';
import { GuestTabs, RiderTabs } from '../TabNavigator';
import { ACCOUNT_ROUTES, LEGAL_ROUTES } from './accountRoutes';
import { BIKE_ROUTES } from './bikeRoutes';
import { EXPLORE_ROUTES } from './exploreRoutes';
import { FEEDBACK_ROUTES } from './feedbackRoutes';
import { GUIDE_ROUTES } from './guideRoutes';
import { HISTORY_ROUTES } from './historyRoutes';
import { KNOW_HOW_ROUTES } from './knowHowRoutes';
import { MAINTENANCE_ROUTES } from './maintenanceRoutes';
import { SETUP_ROUTES } from './setupRoutes';

// A route is `{name, component, isModal?}`.

export const GUEST_ROUTES = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'Tabs', component: GuestTabs },
  ...KNOW_HOW_ROUTES,
  ...LEGAL_ROUTES,
];

export const FIRST_RUN_ROUTES = [
  { name: 'ProfileSetup', component: ProfileSetupScreen },
];

export const RIDER_ROUTES = [
  { name: 'Tabs', component: RiderTabs },
  { name: 'BikeDetail', component: BikeDetailScreen },
  ...BIKE_ROUTES,
  ...SETUP_ROUTES,
  ...HISTORY_ROUTES,
  ...GUIDE_ROUTES,
  ...FEEDBACK_ROUTES,
  ...MAINTENANCE_ROUTES,
  ...EXPLORE_ROUTES,
  ...KNOW_HOW_ROUTES,
  ...ACCOUNT_ROUTES,
  ...LEGAL_ROUTES,
];
