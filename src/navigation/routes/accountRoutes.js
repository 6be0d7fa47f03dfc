import { DeleteAccountScreen } from '../../screens/DeleteAccount/DeleteAccountScreen';
import { LegalScreen } from '../../screens/Legal/LegalScreen';
import { LicenseScreen } from '../../screens/Licenses/LicenseScreen';
import { LicensesScreen } from '../../screens/Licenses/LicensesScreen';
import { ProfileScreen } from '../../screens/Profile/ProfileScreen';
import { SettingsScreen } from '../../screens/Settings/SettingsScreen';

export const LEGAL_ROUTES = [{ name: 'Legal', component: LegalScreen }];

export const ACCOUNT_ROUTES = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'Profile', component: ProfileScreen },
  { name: 'Licenses', component: LicensesScreen },
  { name: 'License', component: LicenseScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
];
