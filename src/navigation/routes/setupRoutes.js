import { CompareSetupsScreen } from '../../screens/Setups/CompareSetupsScreen';
import { SetupDetailScreen } from '../../screens/Setups/SetupDetailScreen';
import { SetupsScreen } from '../../screens/Setups/SetupsScreen';

export const SETUP_ROUTES = [
  { name: 'Setups', component: SetupsScreen },
  { name: 'SetupDetail', component: SetupDetailScreen },
  { name: 'CompareSetups', component: CompareSetupsScreen },
];
