import { MaintenanceScreen } from '../../screens/Maintenance/MaintenanceScreen';
import { RideScreen } from '../../screens/Ride/RideScreen';
import { IgnoredRidesScreen } from '../../screens/Strava/IgnoredRidesScreen';
import { StravaScreen } from '../../screens/Strava/StravaScreen';
import { UnmatchedRidesScreen } from '../../screens/Strava/UnmatchedRidesScreen';
import { TaskFormScreen } from '../../screens/TaskForm/TaskFormScreen';

export const MAINTENANCE_ROUTES = [
  { name: 'Maintenance', component: MaintenanceScreen },
  { name: 'TaskForm', component: TaskFormScreen, isModal: true },
  { name: 'Ride', component: RideScreen, isModal: true },
  { name: 'Strava', component: StravaScreen },
  { name: 'UnmatchedRides', component: UnmatchedRidesScreen },
  { name: 'IgnoredRides', component: IgnoredRidesScreen },
];
