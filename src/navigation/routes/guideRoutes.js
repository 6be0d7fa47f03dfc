import { BalanceScreen } from '../../screens/Balance/BalanceScreen';
import { SetupGuideScreen } from '../../screens/SetupGuide/SetupGuideScreen';
import { TirePressureScreen } from '../../screens/TirePressure/TirePressureScreen';

export const GUIDE_ROUTES = [
  { name: 'SetupGuide', component: SetupGuideScreen, isModal: true },
  { name: 'TirePressure', component: TirePressureScreen },
  { name: 'Balance', component: BalanceScreen },
];
