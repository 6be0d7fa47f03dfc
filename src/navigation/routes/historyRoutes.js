import { HistoryScreen } from '../../screens/History/HistoryScreen';
import { SetupEditorScreen } from '../../screens/SetupEditor/SetupEditorScreen';

export const HISTORY_ROUTES = [
  { name: 'SetupEditor', component: SetupEditorScreen, isModal: true },
  { name: 'History', component: HistoryScreen },
];
