import { FeedbackScreen } from '../../screens/Feedback/FeedbackScreen';

export const FEEDBACK_ROUTES = [
  { name: 'Feedback', component: FeedbackScreen, isModal: true },
];
