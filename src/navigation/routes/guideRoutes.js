import { BalanceScreen } from '../../screens/Balance/BalanceScreen';
import { TirePressureScreen } from '../../screens/TirePressure/TirePressureScreen';

export const GUIDE_ROUTES = [
  { name: 'TirePressure', component: TirePressureScreen },
  { name: 'Balance', component: BalanceScreen },
];
