import { ProfileScreen } from '../../screens/Profile/ProfileScreen';

export const LEGAL_ROUTES = [];

export const ACCOUNT_ROUTES = [{ name: 'Profile', component: ProfileScreen }];
