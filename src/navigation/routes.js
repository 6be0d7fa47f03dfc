import { AiSuggestionScreen } from '../screens/AiSuggestion/AiSuggestionScreen';
import { ArticleScreen } from '../screens/Article/ArticleScreen';
import { BalanceScreen } from '../screens/Balance/BalanceScreen';
import { BikeDetailScreen } from '../screens/BikeDetail/BikeDetailScreen';
import { BikeFormScreen } from '../screens/BikeForm/BikeFormScreen';
import { BlockedRidersScreen } from '../screens/BlockedRiders/BlockedRidersScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccount/DeleteAccountScreen';
import { FactorySettingsScreen } from '../screens/FactorySettings/FactorySettingsScreen';
import { FeedbackScreen } from '../screens/Feedback/FeedbackScreen';
import { HistoryScreen } from '../screens/History/HistoryScreen';
import { ArticleListScreen } from '../screens/KnowHow/ArticleListScreen';
import { GlossaryScreen } from '../screens/KnowHow/GlossaryScreen';
import { LegalScreen } from '../screens/Legal/LegalScreen';
import { LicenseScreen } from '../screens/Licenses/LicenseScreen';
import { LicensesScreen } from '../screens/Licenses/LicensesScreen';
import { ListingScreen } from '../screens/Listing/ListingScreen';
import { MaintenanceScreen } from '../screens/Maintenance/MaintenanceScreen';
import { PartPickerScreen } from '../screens/PartPicker/PartPickerScreen';
import { PhotosScreen } from '../screens/Photos/PhotosScreen';
import { PhotoViewerScreen } from '../screens/Photos/PhotoViewerScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { ProfileSetupScreen } from '../screens/Profile/ProfileSetupScreen';
import { RideScreen } from '../screens/Ride/RideScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SetupEditorScreen } from '../screens/SetupEditor/SetupEditorScreen';
import { SetupGuideScreen } from '../screens/SetupGuide/SetupGuideScreen';
import { CompareSetupsScreen } from '../screens/Setups/CompareSetupsScreen';
import { SetupDetailScreen } from '../screens/Setups/SetupDetailScreen';
import { SetupsScreen } from '../screens/Setups/SetupsScreen';
import { ShareScreen } from '../screens/Share/ShareScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { IgnoredRidesScreen } from '../screens/Strava/IgnoredRidesScreen';
import { StravaScreen } from '../screens/Strava/StravaScreen';
import { UnmatchedRidesScreen } from '../screens/Strava/UnmatchedRidesScreen';
import { TaskFormScreen } from '../screens/TaskForm/TaskFormScreen';
import { TirePressureScreen } from '../screens/TirePressure/TirePressureScreen';
import { TrySetupScreen } from '../screens/TrySetup/TrySetupScreen';
import { GuestTabs, RiderTabs } from './TabNavigator';

// A route is `{name, component, isModal?}`.

const PUBLIC_ROUTES = [
  { name: 'Article', component: ArticleScreen },
  { name: 'ArticleList', component: ArticleListScreen },
  { name: 'Glossary', component: GlossaryScreen },
  { name: 'Legal', component: LegalScreen },
];

export const GUEST_ROUTES = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'Tabs', component: GuestTabs },
  ...PUBLIC_ROUTES,
];

export const FIRST_RUN_ROUTES = [
  { name: 'ProfileSetup', component: ProfileSetupScreen },
];

export const RIDER_ROUTES = [
  { name: 'Tabs', component: RiderTabs },
  { name: 'BikeDetail', component: BikeDetailScreen },

  { name: 'BikeForm', component: BikeFormScreen, isModal: true },
  { name: 'PartPicker', component: PartPickerScreen },
  { name: 'FactorySettings', component: FactorySettingsScreen },

  { name: 'Setups', component: SetupsScreen },
  { name: 'SetupDetail', component: SetupDetailScreen },
  { name: 'CompareSetups', component: CompareSetupsScreen },

  { name: 'SetupEditor', component: SetupEditorScreen, isModal: true },
  { name: 'History', component: HistoryScreen },

  { name: 'SetupGuide', component: SetupGuideScreen, isModal: true },
  { name: 'TirePressure', component: TirePressureScreen },
  { name: 'Balance', component: BalanceScreen },

  { name: 'Feedback', component: FeedbackScreen, isModal: true },
  { name: 'AiSuggestion', component: AiSuggestionScreen },

  { name: 'Maintenance', component: MaintenanceScreen },
  { name: 'TaskForm', component: TaskFormScreen, isModal: true },
  { name: 'Ride', component: RideScreen, isModal: true },
  { name: 'Strava', component: StravaScreen },
  { name: 'UnmatchedRides', component: UnmatchedRidesScreen },
  { name: 'IgnoredRides', component: IgnoredRidesScreen },

  { name: 'Photos', component: PhotosScreen },
  { name: 'PhotoViewer', component: PhotoViewerScreen, isModal: true },
  { name: 'Share', component: ShareScreen },
  { name: 'Listing', component: ListingScreen },
  { name: 'TrySetup', component: TrySetupScreen, isModal: true },
  { name: 'BlockedRiders', component: BlockedRidersScreen },

  { name: 'Settings', component: SettingsScreen },
  { name: 'Profile', component: ProfileScreen },
  { name: 'Licenses', component: LicensesScreen },
  { name: 'License', component: LicenseScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },

  ...PUBLIC_ROUTES,
];
