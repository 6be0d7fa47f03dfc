import { BikeFormScreen } from '../../screens/BikeForm/BikeFormScreen';
import { FactorySettingsScreen } from '../../screens/FactorySettings/FactorySettingsScreen';
import { PartPickerScreen } from '../../screens/PartPicker/PartPickerScreen';

export const BIKE_ROUTES = [
  { name: 'BikeForm', component: BikeFormScreen, isModal: true },
  { name: 'PartPicker', component: PartPickerScreen },
  { name: 'FactorySettings', component: FactorySettingsScreen },
];
